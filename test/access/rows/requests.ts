import { staffOnly, managerOnly, type AccessRows } from "../answers";

const ask = ({ trainer, session }) => trainer.updateSessions({ sessionId: session.id, time: "10:00" });

export const rows: AccessRows = {
  listRequests: { answers: staffOnly(), request: (scene) => ask(scene).then(() => ({})) },
  countRequests: { answers: staffOnly() },
  requestTimeOff: {
    answers: { ...staffOnly(202), manager: 403 },
    request: () => ({ from: "2027-03-08", to: "2027-03-09" }),
  },
  decideRequest: {
    answers: managerOnly(),
    request: async (scene) => ({ requestId: (await ask(scene)).request.id, status: "approved" }),
  },
};
