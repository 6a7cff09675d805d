import { sql, type SQL } from "drizzle-orm";
import type { Actor } from "../platform/actor";
import { arg } from "./prepared";
import { changeLog } from "./tables/changeLog";

export interface Change {
  about: typeof changeLog.$inferSelect.about;
  aboutId: string;
  clientId?: string;
  /** For one act that does the same to several cards. `aboutId` then names its session or closure. */
  clientIds?: string[];
  /** A short sentence with no person's name in it, such as "Marked attended". */
  summary: string;
}

export type LogLine = Change & Pick<typeof changeLog.$inferSelect, "by" | "staffId">;

/** Takes the values `studioId`, `now` and `lines`. */
export const insertLogLines = sql`
  insert into ${changeLog} (studio_id, at, "by", staff_id, about, about_id, client_id, client_ids, summary)
  select ${arg("studioId")}, ${arg("now")}, line.*
  from json_to_recordset(${arg("lines")}) as line(
    "by" text, "staffId" uuid, about text, "aboutId" uuid, "clientId" uuid, "clientIds" uuid[], summary text
  )`;

/** Adds to the managers' change log. A null actor is Studiolo itself, as in a promotion. */
export function logChanges(
  { logLines }: { logLines: LogLine[] },
  actor: Actor | null,
  changes: Change[],
): void {
  const person = actor?.staffId ? "staff" : "client";
  for (const change of changes)
    logLines.push({ by: actor ? person : "system", staffId: actor?.staffId ?? null, ...change });
}

/** For lines that the card shares with others. Needs the value `studioId`. */
export function isSharedLineOf(clientId: SQL): SQL {
  return sql`studio_id = ${arg("studioId")} and client_ids is not null and ${clientId} = any(client_ids)`;
}
