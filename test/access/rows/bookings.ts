import { anySignIn, thoseInvolved, type AccessRows } from "../answers";

async function fullSession({ studio, manager, trainer, client }) {
  const { id: sessionId } = await studio.addSession({
    trainerId: trainer.staffId,
    time: "10:00",
    capacity: 1,
  });
  await manager.bookSession({ sessionId });
  return { sessionId, clientId: client.clientId };
}

export const rows: AccessRows = {
  bookSession: {
    answers: thoseInvolved(201),
    async request({ studio, trainer, client }) {
      const session = await studio.addSession({ trainerId: trainer.staffId, time: "10:00" });
      return { sessionId: session.id, clientId: client.clientId };
    },
  },
  listMyBookings: { answers: anySignIn() },
  getMyBooking: {
    answers: { ...thoseInvolved(), trainer: 404, manager: 404 },
    request: ({ booking }) => ({ bookingId: booking.id }),
  },
  listMyWaitlist: {
    answers: anySignIn(),
    async request(scene) {
      await scene.client.joinWaitlist(await fullSession(scene));
      return {};
    },
  },
  joinWaitlist: { answers: thoseInvolved(201), request: fullSession },
  leaveWaitlist: {
    answers: thoseInvolved(),
    request: async (scene) => ({ entryId: (await scene.client.joinWaitlist(await fullSession(scene))).id }),
  },
};
