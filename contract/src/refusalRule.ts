import type { Words } from "./vocabulary";

export interface RefusalRule<Details> {
  status: 400 | 401 | 403 | 404 | 409 | 413 | 429 | 503;
  message: (details: Details, words: Words) => string;
  /** The input at which a form shows the message. */
  field?: string;
}

export function refusalRule<Details = void>(
  status: RefusalRule<Details>["status"],
  message: string | RefusalRule<Details>["message"],
  field?: string,
): RefusalRule<Details> {
  return { status, field, message: typeof message === "string" ? () => message : message };
}
