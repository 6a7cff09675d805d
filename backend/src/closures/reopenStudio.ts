import { found, Refusal } from "@studiolo/contract/Refusal";
import type { DayRange } from "@studiolo/contract/time";
import { sql } from "drizzle-orm";
import { arg, namedStatement, preparedSql } from "../db/prepared";
import { isOneOf } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { closures, sessions } from "../db/tables/schedule";
import { services } from "../db/tables/studios";
import { together } from "../db/together";
import type { NoticeDraft } from "../notices/notify";
import type { StaffActor } from "../platform/actor";
import { cancellationNews } from "../schedule/cancelSessions";
import { findClashes } from "../schedule/findClashes";
import { messageBody } from "../schedule/messageBody";
import { reportToStaff } from "../schedule/reportToStaff";
import { storedSessionsWhere, type StoredSession } from "../schedule/storedSessions";
import { type Digest, tellPeople } from "../schedule/tellPeople";
import { sessionText } from "../sessions/findSession";
import { lostPlaces } from "./lostPlaces";

const isNamed = sql`id = ${arg("closureId")} and studio_id = ${arg("studioId")}`;

// The outer query still sees the closure as it was.
const endClosure = preparedSql<DayRange>(sql`
  with removed as (delete from ${closures} where ${isNamed} and "from" >= ${arg("today")}),
    shortened as (update ${closures} set "to" = ${arg("today")}::date - 1 where ${isNamed} and "from" < ${arg("today")})
  select "from", "to" from ${closures} where ${isNamed}`);

const sessionsLostToClosure = storedSessionsWhere(sql`
  ${sessions.date} between ${arg("from")} and ${arg("to")} and ${sessions.start} > ${arg("now")}
  and ${sessions.cancelledByClosure} and not ${services.archived}
  and not exists (select from ${closures} where studio_id = ${arg("studioId")} and ${sessions.date} between "from" and "to")`);

const putBack = namedStatement(sql`
  update ${sessions} set status = 'scheduled', cancelled_by_closure = false, revision = revision + 1
  where ${isOneOf(sessions.id, arg("sessionIds"))}`);

async function restoreSessions(
  tx: StudioTx,
  actor: StaffActor,
  lost: StoredSession[],
): Promise<StoredSession[]> {
  const clashes = await findClashes(tx, lost);
  const restored = lost.filter((session) => !clashes.has(session));
  tx.send(putBack({ sessionIds: restored.map(({ id }) => id) }));
  reportToStaff(
    tx,
    actor,
    {},
    {
      happened: "Back on, as the studio is open after all",
      sessions: restored,
      describe: (session) => sessionText(tx, session),
    },
  );
  return restored;
}

function reopeningNotice({ list }: Digest): NoticeDraft {
  const body = messageBody("The closure is called off. To come, please book again:", list);
  return { kind: "session_changed", title: "Open after all", body };
}

/** Days that have passed stay closed. Bookings stay cancelled and passes keep their days, as people were told. */
export async function reopenStudio(
  tx: StudioTx,
  actor: StaffActor,
  closureId: string,
): Promise<{ restored: number }> {
  const [row] = await endClosure(tx.db, { closureId, studioId: tx.studio.id, today: tx.today });
  const closure = found(row, "closure");
  if (closure.to < tx.today) throw new Refusal("closure_is_over");

  const lost = await sessionsLostToClosure(tx, closure);
  // An appointment is nothing without its booking, so it stays cancelled.
  const groups = lost.filter(({ isAppointment }) => !isAppointment);
  const [places, restored] = await together(
    lostPlaces(tx.db, { sessionIds: lost.map(({ id }) => id) }),
    restoreSessions(tx, actor, groups),
  );
  const bookable = lost.filter((session) => session.isAppointment || restored.includes(session));
  await tellPeople(tx, cancellationNews(tx, bookable, places), reopeningNotice);
  return { restored: restored.length };
}
