import { z } from "zod";
import { limits } from "../limits";
import { day, id, pagingById, text } from "../values";

export const clientFilters = ["debt", "ending", "absent", "archived"] as const;
export type ClientFilter = (typeof clientFilters)[number];

/** After this many days without a visit, a card counts as not seen. */
export const absenceDays = 30;

export const clientSearch = z.object({
  query: text(limits.nameLength).default(""),
  filter: z.enum(clientFilters).optional(),
  ...pagingById,
  limit: pagingById.limit.default(25),
});
export type ClientSearch = z.infer<typeof clientSearch>;

export const endingPass = z.object({ name: z.string(), visitsLeft: z.int().nullable(), expiresAt: day });
export type EndingPass = z.infer<typeof endingPass>;

export const foundClient = z.object({
  id,
  name: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  debt: z.int(),
  archived: z.boolean(),
  /** A trainer found this card by its full name or phone, and may book it but not open it. */
  nameOnly: z.boolean(),
  /** With the filter `absent`. */
  lastVisit: day.nullable().optional(),
  /** With the filter `ending`. */
  endingPass: endingPass.optional(),
});
export type FoundClient = z.infer<typeof foundClient>;
