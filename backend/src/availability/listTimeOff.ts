import type { TimeOffWithCover } from "@studiolo/contract/availability/routes";
import type { Day } from "@studiolo/contract/time";
import { and, count, eq, gte } from "drizzle-orm";
import { arg, prepared } from "../db/prepared";
import type { StudioContext } from "../db/studioContext";
import { timeOff, timeOffOverlapsSession } from "../db/tables/availability";
import { sessions } from "../db/tables/schedule";
import { isStillToCome } from "../sessions/needsCover";
import { timeOffColumns } from "./timeOffColumns";

const timeOffWithCover = prepared((db) =>
  db
    .select({ ...timeOffColumns, sessionsToCover: count(sessions.id) })
    .from(timeOff)
    .leftJoin(sessions, and(timeOffOverlapsSession, isStillToCome))
    .where(and(eq(timeOff.staffId, arg("staffId")), gte(timeOff.to, arg("since"))))
    .groupBy(timeOff.id)
    .orderBy(timeOff.from, timeOff.fromTime),
);

/** A person's time off that has not ended before `since`, each with the coming sessions that it overlaps. */
export function listTimeOff(
  { db, now }: StudioContext,
  staffId: string,
  since: Day,
): Promise<TimeOffWithCover[]> {
  return timeOffWithCover(db).execute({ staffId, since, now });
}
