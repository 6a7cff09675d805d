import { importsRoutes } from "@studiolo/contract/imports/routes";
import { defineDownload } from "../api/defineDownload";
import { defineRead } from "../api/defineRead";
import { defineWrite } from "../api/defineWrite";

export const useImports = defineRead(importsRoutes.listImports);
export const useUploadImport = defineWrite(importsRoutes.uploadImport);
export const usePasteImport = defineWrite(importsRoutes.pasteImport);
export const useAdjustImport = defineWrite(importsRoutes.adjustImport);
export const useCommitImport = defineWrite(importsRoutes.commitImport);
export const useUndoImport = defineWrite(importsRoutes.undoImport);
export const useDownloadProblems = defineDownload(importsRoutes.downloadImportProblems);
export const useDownloadTemplate = defineDownload(importsRoutes.downloadImportTemplate);
