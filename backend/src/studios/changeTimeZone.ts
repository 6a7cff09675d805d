import { setImmediate as letOthersRun } from "node:timers/promises";
import { groupBy } from "@studiolo/contract/groupBy";
import { Refusal } from "@studiolo/contract/Refusal";
import type { Session } from "@studiolo/contract/schedule/shapes";
import { addMinutes, timeOf, toInstant, type Instant } from "@studiolo/contract/time";
import { sql } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import { pagesOf } from "../db/snapshot";
import type { StudioTx } from "../db/studioTransaction";
import { sessions } from "../db/tables/schedule";
import { carryRemindersOver } from "../notices/reminderKey";
import { redatePayments } from "./redatePayments";

type Timed = Pick<Session, "id" | "trainerId" | "status" | "date" | "start" | "durationMin">;
type Retimed = Timed & { endsAt: Instant; hasNewStart: boolean };

const studioSessions = sql`
  select id, trainer_id as "trainerId", status, date, start, duration_min as "durationMin"
  from ${sessions} where studio_id = ${arg("studioId")} order by start`;

// One statement, or a session would clash with a neighbour that has not been shifted yet.
const saveTimes = preparedSql(sql`
  with saved as (
    select * from json_to_recordset(${arg("saved")}) as saved(id uuid, start timestamptz, "endsAt" timestamptz)
  ), reminded as (${carryRemindersOver(sql`saved`)})
  update ${sessions} set start = saved.start, ends_at = "endsAt", revision = revision + 1
  from saved where ${sessions.id} = saved.id`);

/** Other requests get their turn between the pages. */
async function retimeSessions({ db, studio }: StudioTx, timeZone: string): Promise<Retimed[]> {
  const retimed: Retimed[] = [];
  for await (const page of pagesOf<Timed>(db, studioSessions, { studioId: studio.id })) {
    for (const session of page) {
      const start = toInstant(session.date, timeOf(session.start, studio.timeZone), timeZone);
      const endsAt = addMinutes(start, session.durationMin);
      retimed.push({ ...session, start, endsAt, hasNewStart: start !== session.start });
    }
  }
  return retimed;
}

/** An hour that the new zone's clocks skip can push two sessions together. */
async function checkNoneOverlap(retimed: Retimed[]): Promise<void> {
  const scheduled = retimed.filter(({ status }) => status === "scheduled");
  for (const own of groupBy(scheduled, ({ trainerId }) => trainerId).values()) {
    await letOthersRun();
    own.sort((one, other) => one.start.localeCompare(other.start));
    let freeFrom = own[0].start;
    for (const { date, start, endsAt } of own) {
      if (start < freeFrom) throw new Refusal("time_zone_clash", { date });
      freeFrom = endsAt;
    }
  }
}

/** Sessions were entered by the wall clock, so 18:00 stays 18:00. Payments were stamped, so they keep their instant. */
export async function changeTimeZone(tx: StudioTx, timeZone: string): Promise<void> {
  const retimed = await retimeSessions(tx, timeZone);
  await checkNoneOverlap(retimed);
  const shifted = retimed
    .filter(({ hasNewStart }) => hasNewStart)
    .map(({ id, start, endsAt }) => ({ id, start, endsAt }));
  await saveTimes(tx.db, { saved: JSON.stringify(shifted), now: tx.now });
  await redatePayments(tx, timeZone);
}
