import { listTitles } from "@studiolo/contract/imports/listTitles";
import { importsRoutes } from "@studiolo/contract/imports/routes";
import { found } from "@studiolo/contract/Refusal";
import { name } from "@studiolo/contract/values";
import { csvDownload } from "../platform/csv";
import type { Feature } from "../platform/feature";
import { prepareThenWrite, read, write } from "../platform/http/handlers";
import { clearOldUploads } from "./clearOldUploads";
import { commitImport } from "./commitImport";
import { findUpload } from "./findUpload";
import { listImports } from "./listImports";
import { oneListAtATime } from "./oneListAtATime";
import { preparePreview, savePreview } from "./previewImport";
import { problemRows } from "./problemRows";
import { readFile } from "./readFile";
import { readText } from "./readText";
import { undoImport } from "./undoImport";

const holdersOfWholeLists = [
  prepareThenWrite(
    importsRoutes.uploadImport,
    async (context, _actor, { encoding }, request) => {
      const { buffer, originalname } = found(request.file, "file");
      const fileName = name.safeParse(originalname).data ?? "List";
      return preparePreview(context, { fileName, rows: await readFile(buffer, encoding) });
    },
    (tx, _actor, prepared) => savePreview(tx, prepared),
  ),
  prepareThenWrite(
    importsRoutes.adjustImport,
    async (context, _actor, { importId, studioId: _studioId, ...changes }) => {
      const upload = await findUpload(context, importId);
      return preparePreview(context, { ...upload, choices: { ...upload.choices, ...changes } });
    },
    (tx, _actor, prepared) => savePreview(tx, prepared),
  ),
  prepareThenWrite(
    importsRoutes.commitImport,
    (context, _actor, { importId }) => findUpload(context, importId),
    commitImport,
  ),
  read(importsRoutes.downloadImportProblems, async (context, _actor, input) =>
    csvDownload(await problemRows(context, input.importId), input),
  ),
];

export const importsFeature: Feature = {
  jobs: [clearOldUploads],
  handlers: [
    ...holdersOfWholeLists.map(oneListAtATime),
    prepareThenWrite(
      importsRoutes.pasteImport,
      (context, _actor, { text }) =>
        preparePreview(context, { fileName: "Pasted rows", rows: readText(text) }),
      (tx, _actor, prepared) => savePreview(tx, prepared),
    ),
    read(importsRoutes.listImports, listImports),
    write(importsRoutes.undoImport, async (tx, _actor, { importId }) => {
      await undoImport(tx, importId);
      return {};
    }),
    read(importsRoutes.downloadImportTemplate, async (_context, _actor, options) =>
      csvDownload({ name: "template", titles: listTitles, pages: [] }, options),
    ),
  ],
};
