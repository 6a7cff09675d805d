import { sql } from "drizzle-orm";
import { arg } from "../db/prepared";
import { isInTimeOff, timeOff } from "../db/tables/availability";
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

const uncoveredSessions = sql`
  ${staff} join ${sessions} on ${sessions.trainerId} = ${staff.id} and ${sessions.date} >= ${arg("today")}
  where ${isAway} and ${needsCover}`;

/** Needs the values `studioId`, `today` and `now`. */
export const uncoveredSessionCount = sql<number>`(select count(*)::int from ${uncoveredSessions})`;
