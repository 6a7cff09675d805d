import { anySignIn, managerOnly, staffOnly, type AccessRows } from "../answers";

async function someoneToCall({ manager, session }) {
  const { id: clientId } = await manager.createClient({ name: "Otto Berg" });
  await manager.bookSession({ sessionId: session.id, clientId });
  await manager.updateSessions({ sessionId: session.id, status: "cancelled" });
  return { clientId };
}

export const rows: AccessRows = {
  listSessions: { answers: anySignIn(), request: () => ({ from: "2027-03-01", to: "2027-03-07" }) },
  createSessions: {
    answers: { ...staffOnly(201), trainer: 202 },
    request: ({ session }) => ({ ...session, time: "10:00" }),
  },
  updateSessions: {
    answers: { ...staffOnly(), trainer: 202 },
    request: ({ session }) => ({ sessionId: session.id, scope: "one", time: "10:00" }),
  },
  previewCancellation: { answers: staffOnly(), request: ({ session }) => ({ sessionId: session.id }) },
  listCalls: { answers: managerOnly(), request: (scene) => someoneToCall(scene).then(() => ({})) },
  finishCall: { answers: managerOnly(), request: someoneToCall },
};
