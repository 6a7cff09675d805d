import { z } from "zod";
import { csvOptions, csvType } from "../exports/routes";
import { limits } from "../limits";
import { managers, route } from "../route";
import { day, done, id, instant, listOf } from "../values";

export const encodings = {
  "utf-8": "UTF-8",
  "windows-1252": "Western",
  "windows-1250": "Central European",
  "windows-1251": "Cyrillic",
  "windows-1254": "Turkish",
  macintosh: "Mac",
  shift_jis: "Japanese",
  "utf-16le": "UTF-16",
} as const;
export type Encoding = keyof typeof encodings;

export const importFields = [
  "name",
  "firstName",
  "middleName",
  "lastName",
  "phone",
  "email",
  "note",
  "pass",
  "visitsLeft",
  "expires",
  "debt",
  "cardNumber",
] as const;
export type ImportField = (typeof importFields)[number];

/** How to read a list. Whatever is left out is worked out from the list itself. */
const importChoices = z
  .object({
    /** For each column, what it holds, or null to leave it out. */
    fields: z.array(z.enum(importFields).nullable()).max(limits.importColumns),
    dateOrder: z.enum(["dayFirst", "monthFirst"]),
    /** For a list whose titles were not recognised. */
    hasTitles: z.boolean(),
    /** For passes that come without one. */
    expiry: day,
  })
  .partial();
export type ImportChoices = z.infer<typeof importChoices>;

const listedPass = z.object({ name: z.string(), visitsLeft: z.int().nullable(), expiresAt: day });
export type ListedPass = z.infer<typeof listedPass>;

const listedPerson = z.object({
  row: z.int(),
  name: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  note: z.string(),
  passes: z.array(listedPass),
  debt: z.int(),
});
export type ListedPerson = z.infer<typeof listedPerson>;

const rowProblem = z.object({ row: z.int(), message: z.string() });
export type RowProblem = z.infer<typeof rowProblem>;

const importTotals = z.object({
  newCards: z.int(),
  knownCards: z.int(),
  passes: z.int(),
  balances: z.int(),
  debt: z.int(),
  problems: z.int(),
});
export type ImportTotals = z.infer<typeof importTotals>;

const importPreview = z.object({
  id,
  fileName: z.string(),
  columns: z.array(
    z.object({ title: z.string(), sample: z.string(), field: z.enum(importFields).nullable() }),
  ),
  choices: importChoices,
  /** The choices that the list itself cannot settle. */
  questions: z.array(z.enum(["dateOrder", "hasTitles", "expiry"])),
  totals: importTotals,
  /** The first 200, each with only the passes and debt that would be added. */
  clients: z.array(listedPerson.extend({ isNew: z.boolean() })),
  /** The first 200. */
  problems: z.array(rowProblem),
});
export type ImportPreview = z.infer<typeof importPreview>;

const importBatch = z.object({ id, fileName: z.string(), at: instant, totals: importTotals });
export type ImportBatch = z.infer<typeof importBatch>;

const importTopics = ["imports", "clients", "passes", "money"] as const;

export const importsRoutes = {
  uploadImport: route({
    method: "POST",
    path: "/studios/:studioId/imports",
    summary: "Read a CSV, TSV or XLSX list into a preview",
    access: managers,
    upload: { maxBytes: limits.importBytes },
    input: z.object({ encoding: z.enum(Object.keys(encodings) as Encoding[]).default("utf-8") }),
    output: importPreview,
    status: 201,
    topics: [],
  }),
  pasteImport: route({
    method: "POST",
    path: "/studios/:studioId/imports/pasted",
    summary: "Read pasted rows into a preview",
    access: managers,
    input: z.object({ text: z.string().regex(/\S/, "Paste some rows") }),
    output: importPreview,
    status: 201,
    topics: [],
  }),
  adjustImport: route({
    method: "PATCH",
    path: "/studios/:studioId/imports/:importId",
    summary: "Read the same list with other choices",
    access: managers,
    input: importChoices,
    output: importPreview,
    topics: [],
  }),
  commitImport: route({
    method: "POST",
    path: "/studios/:studioId/imports/:importId/commit",
    summary: "Import the good rows, all or none",
    access: managers,
    output: importBatch,
    topics: importTopics,
  }),
  listImports: route({
    method: "GET",
    path: "/studios/:studioId/imports",
    summary: "The latest imports",
    access: managers,
    output: listOf(importBatch),
    topics: ["imports"],
  }),
  undoImport: route({
    method: "DELETE",
    path: "/studios/:studioId/imports/:importId",
    summary: "Undo an import whose cards are untouched",
    access: managers,
    output: done,
    topics: importTopics,
  }),
  downloadImportProblems: route({
    method: "GET",
    path: "/studios/:studioId/imports/:importId/problems.csv",
    summary: "The rows with problems and their reasons, for a day after the upload",
    access: managers,
    input: csvOptions,
    output: z.string(),
    download: csvType,
    topics: [],
  }),
  downloadImportTemplate: route({
    method: "GET",
    path: "/studios/:studioId/imports/template.csv",
    summary: "An empty list with the right titles",
    access: managers,
    input: csvOptions,
    output: z.string(),
    download: csvType,
    topics: [],
  }),
};
