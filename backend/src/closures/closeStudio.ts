import type { Closure, ClosureEffect, NewClosure } from "@studiolo/contract/closures/routes";
import type { DayRange } from "@studiolo/contract/time";
import { sql } from "drizzle-orm";
import { emptySessions } from "../bookings/emptySessions";
import { besideTheWrite } from "../db/besideTheWrite";
import { arg, preparedSql } from "../db/prepared";
import { only, selectList } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import type { StudioTx } from "../db/studioTransaction";
import { closures, sessions } from "../db/tables/schedule";
import { together } from "../db/together";
import {
  extendForClosure,
  planExtensions,
  type Closing,
  type PassExtension,
} from "../passes/closureExtension";
import type { StaffActor } from "../platform/actor";
import { callOffSessions, previewCancellation } from "../schedule/cancelSessions";
import { findPlaces } from "../schedule/findPlaces";
import { isMarked, storedSessionsWhere, type StoredSession } from "../schedule/storedSessions";
import { hasKeptVisits } from "../sessions/sessionColumns";
import { describePasses, tellOfClosure } from "./closureNews";
import { closureColumns } from "./listClosures";

// Closing at noon must not undo the morning, whose registers may still be unmarked.
const tookPlace = sql`(${sessions.start} <= ${arg("now")} and (${sessions.date} = ${arg("today")} or ${isMarked}))`;

// An appointment is cancelled with its booking, also where the studio keeps the visit.
const sessionsOfClosure = storedSessionsWhere(sql`
  ${sessions.date} between ${arg("from")} and ${arg("to")} and not ${tookPlace}
  and (${sessions.status} = 'scheduled' or ${hasKeptVisits})`);

const isScheduled = ({ status }: StoredSession): boolean => status === "scheduled";

const extendingClosures = preparedSql<DayRange>(sql`
  select "from", "to" from ${closures}
  where studio_id = ${arg("studioId")} and extend_passes and "to" >= ${arg("from")} and "from" <= ${arg("to")}`);

// Closing the same days again keeps one closure.
const saveClosure = preparedSql<Closure>(sql`
  with repeated as (
    update ${closures}
    set note = coalesce(nullif(${arg("note")}, ''), note), extend_passes = extend_passes or ${arg("extendPasses")}
    where studio_id = ${arg("studioId")} and "from" = ${arg("from")} and "to" = ${arg("to")}
    returning *
  ), added as (
    insert into ${closures} (studio_id, "from", "to", note, extend_passes, created_at)
    select ${arg("studioId")}, ${arg("from")}, ${arg("to")}, ${arg("note")}, ${arg("extendPasses")}, ${arg("now")}
    where not exists (select from repeated)
    returning *
  )
  select ${selectList(closureColumns)} from (table repeated union all table added) as ${closures}`);

export async function previewClosure(context: StudioContext, range: DayRange): Promise<ClosureEffect> {
  const [earlier, closed] = await Promise.all([
    extendingClosures(context.db, { ...range, studioId: context.studio.id }),
    sessionsOfClosure(context, range),
  ]);
  const [planned, effect] = await Promise.all([
    planExtensions(context, { ...range, earlier, closed }),
    previewCancellation(context, closed.filter(isScheduled)),
  ]);
  return { ...effect, passes: describePasses(planned) };
}

async function extendPasses(
  tx: StudioTx,
  actor: StaffActor,
  closure: Closure & Closing,
): Promise<PassExtension[]> {
  const planned = await planExtensions(besideTheWrite(tx), closure);
  extendForClosure(tx, actor, closure, planned);
  return planned;
}

export async function closeStudio(
  tx: StudioTx,
  actor: StaffActor,
  input: NewClosure,
): Promise<Closure & ClosureEffect> {
  const [earlier, closure, closed] = await together(
    // Before the save, so that a new closure does not find itself.
    extendingClosures(tx.db, { ...input, studioId: tx.studio.id }),
    saveClosure(tx.db, { note: "", ...input, studioId: tx.studio.id, now: tx.now }).then(only),
    sessionsOfClosure(tx, input),
  );
  const scheduled = closed.filter(isScheduled);
  const cancelledLate = closed.filter((session) => !isScheduled(session));
  const [planned, places] = await together(
    input.extendPasses ? extendPasses(tx, actor, { ...closure, earlier, closed }) : [],
    findPlaces(besideTheWrite(tx), scheduled),
    callOffSessions(tx, actor, scheduled, { byClosure: true }),
    cancelledLate.length > 0 ? emptySessions(tx, actor, cancelledLate) : undefined,
  );
  const effect = await tellOfClosure(tx, actor, input, { sessions: scheduled, places, planned });
  return { ...closure, ...effect, passes: describePasses(planned) };
}
