import { z } from "zod";
import { managers, route } from "../route";

export const csvType = "text/csv";

/** Where decimals take a comma, Excel expects semicolons between the cells. */
export const csvOptions = z.object({ separator: z.enum(["comma", "semicolon"]).default("comma") });
export type CsvOptions = z.infer<typeof csvOptions>;

const download = {
  method: "GET",
  access: managers,
  input: csvOptions,
  output: z.string(),
  download: csvType,
  topics: [],
} as const;

export const exportsRoutes = {
  exportClients: route({
    ...download,
    path: "/studios/:studioId/exports/clients.csv",
    summary: "Cards with their live passes and debt, as a list that imports back",
  }),
  exportPasses: route({ ...download, path: "/studios/:studioId/exports/passes.csv", summary: "Every pass" }),
  exportBookings: route({
    ...download,
    path: "/studios/:studioId/exports/bookings.csv",
    summary: "Every booking",
  }),
  exportPayments: route({
    ...download,
    path: "/studios/:studioId/exports/payments.csv",
    summary: "Every payment and refund",
  }),
  exportPayroll: route({
    ...download,
    path: "/studios/:studioId/exports/payroll.csv",
    summary: "Each person's pay, month by month",
  }),
  exportStudio: route({
    ...download,
    path: "/studios/:studioId/exports/studio.zip",
    summary: "All the spreadsheets, records and photos of the studio",
    download: "application/zip",
  }),
};
