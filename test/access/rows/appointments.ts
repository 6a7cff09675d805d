import { anySignIn, thoseInvolved, type AccessRows } from "../answers";

async function massage({ manager, trainer }) {
  const terms = { name: "Massage", kind: "appointment", durationMin: 60, capacity: 1, price: 4000 };
  return { serviceId: (await manager.createService(terms)).id, trainerId: trainer.staffId };
}

export const rows: AccessRows = {
  listSlots: {
    answers: anySignIn(),
    request: async (scene) => ({ ...(await massage(scene)), from: "2027-03-03", to: "2027-03-03" }),
  },
  findNextFreeTime: { answers: anySignIn(), request: massage },
  bookAppointment: {
    answers: thoseInvolved(201),
    request: async (scene) => ({
      ...(await massage(scene)),
      date: "2027-03-03",
      time: "10:00",
      clientId: scene.client.clientId,
    }),
  },
};
