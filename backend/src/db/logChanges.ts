import { sql, type SQL } from "drizzle-orm";
import type { Actor } from "../platform/actor";
import { arg, namedStatement } from "./prepared";
import type { StudioTx } from "./studioTransaction";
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

const insertChanges = namedStatement(sql`
  insert into ${changeLog} (studio_id, at, "by", staff_id, about, about_id, client_id, client_ids, summary)
  select ${arg("studioId")}, ${arg("now")}, ${arg("by")}, ${arg("staffId")}, change.*
  from json_to_recordset(${arg("changes")})
    as change(about text, "aboutId" uuid, "clientId" uuid, "clientIds" uuid[], summary text)`);

/** Adds to the managers' change log. A null actor is Studiolo itself, as in a promotion. */
export function logChanges(tx: StudioTx, actor: Actor | null, changes: Change[]): void {
  if (changes.length === 0) return;
  const person = actor?.staffId ? "staff" : "client";
  tx.send(
    insertChanges({
      studioId: tx.studio.id,
      now: tx.now,
      by: actor ? person : "system",
      staffId: actor?.staffId ?? null,
      changes: JSON.stringify(changes),
    }),
  );
}

/** For lines that the card shares with others. Needs the value `studioId`. */
export function isSharedLineOf(clientId: SQL): SQL {
  return sql`studio_id = ${arg("studioId")} and client_ids is not null and ${clientId} = any(client_ids)`;
}
