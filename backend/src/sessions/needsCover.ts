import { sql, type SQL } from "drizzle-orm";
import { arg } from "../db/prepared";
import { isInTimeOff, timeOff, timeOffOverlapsSession } from "../db/tables/availability";
import { sessions } from "../db/tables/schedule";
import { staff } from "../db/tables/studios";

/** A session under way with someone marked present is being taught, and its pay is earned. Needs the value `now`. */
export const isStillToCome = sql<boolean>`(
  ${sessions.status} = 'scheduled' and ${sessions.endsAt} > ${arg("now")}
  and (${sessions.start} > ${arg("now")} or ${sessions.attendedCount} = 0))`;

/** For sessions joined with their trainers. Needs the value `now`. */
export const needsCover = sql<boolean>`(${isStillToCome} and (${staff.removedAt} is not null or ${isInTimeOff}))`;

/** For staff. Starting from the few who are away spares reading everyone's sessions. Needs `studioId` and `today`. */
export const isAway = sql<boolean>`${staff.studioId} = ${arg("studioId")} and (${staff.removedAt} is not null or exists (
  select from ${timeOff} where ${timeOff.staffId} = ${staff.id} and ${timeOff.to} >= ${arg("today")}
))`;

const comingWhere = (condition: SQL | undefined): SQL => sql`
  lateral (select id from ${sessions} where ${condition} and date >= ${arg("today")} and ${isStillToCome} offset 0) as coming`;

// The sessions that `needsCover` picks, found from the absences, so that a long timetable stays unread.
const uncoveredSessions = sql`(
  select coming.id from ${timeOff}, ${comingWhere(timeOffOverlapsSession)}
  where ${timeOff.studioId} = ${arg("studioId")} and ${timeOff.to} >= ${arg("today")}
  union
  select coming.id from ${staff}, ${comingWhere(sql`trainer_id = ${staff.id}`)}
  where ${staff.studioId} = ${arg("studioId")} and ${staff.removedAt} is not null
) as uncovered`;

/** Needs the values `studioId`, `today` and `now`. */
export const uncoveredSessionCount = sql<number>`(select count(*)::int from ${uncoveredSessions})`;
