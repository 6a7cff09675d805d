import { z } from "zod";
import { id, instant, paging } from "../values";

export const changeSubjects = ["booking", "pass", "payment", "session", "client", "payroll"] as const;
export type ChangeSubject = (typeof changeSubjects)[number];

export const changeAuthors = ["staff", "client", "system"] as const;

export const loggedChange = z.object({
  seq: z.int(),
  at: instant,
  by: z.enum(changeAuthors),
  staffName: z.string().nullable(),
  about: z.enum(changeSubjects),
  aboutId: id,
  clientId: id.nullable(),
  /** Whom it concerns: the card, or for payroll the person paid. */
  personName: z.string().nullable(),
  /** How many further cards the line is about, as when a whole class is cancelled. */
  otherCards: z.int(),
  summary: z.string(),
});
export type LoggedChange = z.infer<typeof loggedChange>;

export const changeFilter = z.object({
  clientId: id.optional(),
  about: z.enum(changeSubjects).optional(),
  ...paging,
});
export type ChangeFilter = z.infer<typeof changeFilter>;
