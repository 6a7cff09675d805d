import { anySignIn, managerOnly, type AccessRows } from "../answers";

const closure = { from: "2027-03-02", to: "2027-03-04", extendPasses: true };
const handover = ({ session, manager }) => ({
  choices: [{ sessionId: session.id, substituteId: manager.staffId }],
});

export const rows: AccessRows = {
  listClosures: {
    answers: anySignIn(),
    request: ({ manager }) => manager.closeStudio(closure).then(() => ({})),
  },
  previewClosure: { answers: managerOnly(), request: () => closure },
  closeStudio: { answers: managerOnly(201), request: () => closure },
  reopenStudio: {
    answers: managerOnly(),
    request: async ({ manager }) => ({ closureId: (await manager.closeStudio(closure)).id }),
  },
  listCover: { answers: managerOnly(), request: () => ({ sessions: "all" }) },
  previewCover: { answers: managerOnly(), request: handover },
  arrangeCover: { answers: managerOnly(), request: handover },
};
