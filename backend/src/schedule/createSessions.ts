import { invalidField, Refusal } from "@studiolo/contract/Refusal";
import { repeatDays } from "@studiolo/contract/schedule/repeatDays";
import type { NewSession, Session } from "@studiolo/contract/schedule/routes";
import { addMinutes, toInstant, type Day, type Instant } from "@studiolo/contract/time";
import { sql } from "drizzle-orm";
import { only } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { series, sessions } from "../db/tables/schedule";
import { findOfferedService } from "../services/findService";
import { sessionColumns } from "../sessions/sessionColumns";
import { findStaffMember } from "../staff/listStaff";

interface Occurrence {
  date: Day;
  start: Instant;
  endsAt: Instant;
}

async function clashingDates(tx: StudioTx, trainerId: string, wanted: Occurrence[]): Promise<Day[]> {
  const { rows } = await tx.db.execute<{ date: Day }>(sql`
    select distinct wanted.date
    from json_to_recordset(${JSON.stringify(wanted)}) as wanted(date text, start timestamptz, "endsAt" timestamptz)
    join ${sessions} on ${sessions.trainerId} = ${trainerId}
      and ${sessions.status} = 'scheduled'
      and tstzrange(${sessions.start}, ${sessions.endsAt}) && tstzrange(wanted.start, wanted."endsAt")
    order by 1`);
  return rows.map((row) => row.date);
}

export async function createSessions(
  tx: StudioTx,
  input: NewSession,
): Promise<{ items: Session[]; capped: boolean }> {
  const { serviceId, trainerId, durationMin, capacity, repeat } = input;
  await findOfferedService(tx, serviceId);
  await findStaffMember(tx, trainerId);

  const { days, capped } = repeatDays(input.date, repeat);
  if (days.length === 0) throw invalidField("repeat.until", "No day of the repeat falls before this date");
  const wanted = days.map((date): Occurrence => {
    const start = toInstant(date, input.time, tx.studio.timeZone);
    return { date, start, endsAt: addMinutes(start, durationMin) };
  });

  const dates = await clashingDates(tx, trainerId, wanted);
  const free = wanted.filter(({ date }) => !dates.includes(date));
  if (free.length === 0 || (dates.length > 0 && !input.skipClashes))
    throw new Refusal("trainer_clash", { dates });

  const studioId = tx.studio.id;
  const seriesId =
    repeat &&
    only(
      await tx.db
        .insert(series)
        .values({ ...repeat, studioId })
        .returning(),
    ).id;
  const shared = { studioId, serviceId, trainerId, seriesId, durationMin, capacity };
  const items = await tx.db
    .insert(sessions)
    .values(free.map((occurrence) => ({ ...shared, ...occurrence })))
    .returning(sessionColumns);
  return { items, capped };
}
