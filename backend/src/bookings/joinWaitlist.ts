import { defaultNoticeHours } from "@studiolo/contract/bookings/deadlines";
import type { WaitlistEntry, WhoFor } from "@studiolo/contract/bookings/routes";
import { Refusal } from "@studiolo/contract/Refusal";
import { sql } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import { only, selectList } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { bookings, isActiveBooking, waitlistEntries } from "../db/tables/bookings";
import { sessions } from "../db/tables/schedule";
import type { Actor } from "../platform/actor";
import { cardToBook } from "./bookSession";
import { findOpenSession } from "./findOpenSession";
import { entryColumns, isEntryOpen } from "./waitlistSql";

const isOwn = sql`session_id = ${arg("sessionId")} and client_id = ${arg("clientId")}`;
const withSession = sql`join ${sessions} on ${sessions.id} = ${waitlistEntries.sessionId}`;

const standingOf = preparedSql<{ isBooked: boolean; isWaiting: boolean }>(sql`
  select exists (select from ${bookings} where ${isOwn} and ${isActiveBooking}) as "isBooked",
    exists (select from ${waitlistEntries} ${withSession} where ${isOwn} and ${isEntryOpen}) as "isWaiting"`);

// An expired entry that has not been closed yet is replaced, at the end of the line.
const insertEntry = preparedSql<WaitlistEntry>(sql`
  with added as (
    insert into ${waitlistEntries} (studio_id, session_id, client_id, notice_hours, created_at)
    values (${arg("studioId")}, ${arg("sessionId")}, ${arg("clientId")}, ${arg("noticeHours")}, ${arg("now")})
    on conflict (session_id, client_id) do update
      set seq = default, notice_hours = excluded.notice_hours, created_at = excluded.created_at
    returning *
  )
  select ${selectList(entryColumns)} from added as ${waitlistEntries} ${withSession}`);

export async function joinWaitlist(
  tx: StudioTx,
  actor: Actor,
  wish: WhoFor & { sessionId: string; noticeHours?: number },
): Promise<WaitlistEntry> {
  const { sessionId, noticeHours = defaultNoticeHours(tx.studio.cancelHours) } = wish;
  const session = await findOpenSession(tx, actor, sessionId);
  if (session.isAppointment) throw new Refusal("no_waitlist");
  if (session.start <= tx.now) throw new Refusal("session_started");
  const { id: clientId, name } = await cardToBook(tx, actor, wish);
  const values = { studioId: tx.studio.id, sessionId, clientId, noticeHours, now: tx.now };
  const { isBooked, isWaiting } = only(await standingOf(tx.db, values));
  if (isBooked) throw new Refusal("already_booked", { name });
  if (isWaiting) throw new Refusal("already_waiting", { name });
  if (session.freePlaces > 0) throw new Refusal("session_has_places");

  tx.emit({ type: "studio.changed", topics: ["bookings"] }, { clientIds: [clientId] });
  return only(await insertEntry(tx.db, values));
}
