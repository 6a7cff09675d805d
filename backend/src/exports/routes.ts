import { exportsRoutes, type CsvOptions } from "@studiolo/contract/exports/routes";
import { fromSnapshot } from "../db/snapshot";
import type { StudioContext } from "../db/studioContext";
import { csvChunks, type Sheet } from "../platform/csv";
import type { Feature } from "../platform/feature";
import { read, type Handler } from "../platform/http/handlers";
import { bookingsSheet } from "./bookingsSheet";
import { clientsSheet } from "./clientsSheet";
import { inExportTurn } from "./inExportTurn";
import { passesSheet } from "./passesSheet";
import { paymentsSheet } from "./paymentsSheet";
import { payrollSheet } from "./payrollSheet";
import { studioFiles } from "./studioFiles";
import { zipChunks } from "./zipChunks";

type ExportRoute = (typeof exportsRoutes)[keyof typeof exportsRoutes];
type Content = (context: StudioContext, options: CsvOptions) => AsyncIterable<string | Uint8Array>;

function exportFile(route: ExportRoute, content: Content): Handler {
  return read(route, async (context, _actor, options) => {
    const { studio, today, runtime } = context;
    const chunks = fromSnapshot(runtime.exportPool, (db) => content({ ...context, db }, options));
    return {
      fileName: `${studio.slug}-${today}-${route.path.split("/").at(-1)}`,
      body: inExportTurn(studio.id, chunks),
    };
  });
}

function exportSheet(route: ExportRoute, sheetOf: (context: StudioContext) => Sheet): Handler {
  return exportFile(route, (context, options) => csvChunks(sheetOf(context), options));
}

export const exportsFeature: Feature = {
  handlers: [
    exportSheet(exportsRoutes.exportClients, clientsSheet),
    exportSheet(exportsRoutes.exportPasses, passesSheet),
    exportSheet(exportsRoutes.exportBookings, bookingsSheet),
    exportSheet(exportsRoutes.exportPayments, paymentsSheet),
    exportSheet(exportsRoutes.exportPayroll, payrollSheet),
    exportFile(exportsRoutes.exportStudio, (context, options) => zipChunks(studioFiles(context, options))),
  ],
};
