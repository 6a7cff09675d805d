import { groupBy } from "@studiolo/contract/groupBy";
import { Refusal } from "@studiolo/contract/Refusal";
import type { Session } from "@studiolo/contract/schedule/shapes";
import { addMinutes, timeOf, toInstant, type Instant } from "@studiolo/contract/time";
import { eq, sql } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import type { StudioTx } from "../db/studioTransaction";
import { sessions } from "../db/tables/schedule";
import { redatePayments } from "./redatePayments";

type Retimed = Pick<Session, "id" | "trainerId" | "status" | "date" | "start"> & { endsAt: Instant };

const saveTimes = preparedSql(sql`
  update ${sessions} set start = saved.start, ends_at = "endsAt", revision = revision + 1
  from json_to_recordset(${arg("saved")}) as saved(id uuid, start timestamptz, "endsAt" timestamptz)
  where ${sessions.id} = saved.id`);

async function retimeSessions({ db, studio }: StudioTx, timeZone: string): Promise<Retimed[]> {
  const { id, trainerId, status, date, start, durationMin } = sessions;
  const rows = await db
    .select({ id, trainerId, status, date, start, durationMin })
    .from(sessions)
    .where(eq(sessions.studioId, studio.id));
  return rows.map((row) => {
    const newStart = toInstant(row.date, timeOf(row.start, studio.timeZone), timeZone);
    return { ...row, start: newStart, endsAt: addMinutes(newStart, row.durationMin) };
  });
}

/** An hour that the new zone's clocks skip can push two sessions together. */
function checkNoneOverlap(retimed: Retimed[]): void {
  const scheduled = retimed.filter(({ status }) => status === "scheduled");
  scheduled.sort((one, other) => one.start.localeCompare(other.start));
  for (const own of groupBy(scheduled, ({ trainerId }) => trainerId).values()) {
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
  checkNoneOverlap(retimed);
  await saveTimes(tx.db, { saved: JSON.stringify(retimed) });
  await redatePayments(tx, timeZone);
}
