import { managerOnly, type AccessRows } from "../answers";

const text = "Name\nIda Berg";
const uploaded = async ({ manager }) => ({ importId: (await manager.pasteImport({ text })).id });

export const rows: AccessRows = {
  uploadImport: { answers: managerOnly(201), request: () => ({ file: new File([text], "list.csv") }) },
  pasteImport: { answers: managerOnly(201), request: () => ({ text }) },
  adjustImport: { answers: managerOnly(), request: uploaded },
  commitImport: { answers: managerOnly(), request: uploaded },
  listImports: { answers: managerOnly() },
  undoImport: {
    answers: managerOnly(),
    request: async (scene) => ({ importId: (await scene.manager.commitImport(await uploaded(scene))).id }),
  },
  downloadImportProblems: { answers: managerOnly(), request: uploaded },
  downloadImportTemplate: { answers: managerOnly() },
  exportClients: { answers: managerOnly() },
  exportPasses: { answers: managerOnly() },
  exportBookings: { answers: managerOnly() },
  exportPayments: { answers: managerOnly() },
  exportPayroll: { answers: managerOnly() },
  exportStudio: { answers: managerOnly() },
};
