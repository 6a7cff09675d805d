import { staffOnly, thatClient, thoseInvolved, type AccessRows } from "../answers";

async function series({ studio, trainer, client }) {
  const repeat = { rule: "daily", until: "2027-03-05" };
  const first = await studio.addSession({ trainerId: trainer.staffId, time: "10:00", repeat });
  return { sessionId: first.id, clientId: client.clientId };
}

async function pastDeadline({ manager, booking }) {
  await manager.updateStudio({ cancelHours: 720 });
  return { bookingId: booking.id };
}

async function flagged(scene) {
  const request = await pastDeadline(scene);
  await scene.client.sayCannotCome(request);
  return request;
}

export const rows: AccessRows = {
  previewEnrolment: { answers: thoseInvolved(), request: series },
  enrol: { answers: thoseInvolved(201), request: series },
  leaveSeries: {
    answers: thoseInvolved(),
    async request(scene) {
      const request = await series(scene);
      await scene.client.enrol(request);
      return request;
    },
  },
  moveBooking: {
    answers: thoseInvolved(201),
    request: async (scene) => ({ bookingId: scene.booking.id, sessionId: (await series(scene)).sessionId }),
  },
  sayCannotCome: { answers: thatClient(), request: pastDeadline },
  withdrawCannotCome: { answers: thatClient(), request: flagged },
  listCannotCome: { answers: staffOnly(), request: (scene) => flagged(scene).then(() => ({})) },
  releasePlace: { answers: staffOnly(), request: flagged },
};
