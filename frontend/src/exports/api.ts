import { exportsRoutes, type CsvOptions } from "@studiolo/contract/exports/routes";
import { getLocales } from "expo-localization";
import { defineDownload } from "../api/defineDownload";

export const exportHooks = {
  clients: defineDownload(exportsRoutes.exportClients),
  passes: defineDownload(exportsRoutes.exportPasses),
  bookings: defineDownload(exportsRoutes.exportBookings),
  payments: defineDownload(exportsRoutes.exportPayments),
  payroll: defineDownload(exportsRoutes.exportPayroll),
  studio: defineDownload(exportsRoutes.exportStudio),
};

/** The form of CSV that Excel expects in this device's region. */
export function localCsvOptions(): CsvOptions {
  return { separator: getLocales()[0].decimalSeparator === "," ? "semicolon" : "comma" };
}
