import type { TeamMember } from "@studiolo/contract/team/routes";
import { sql } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import { selectList } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import { sessions } from "../db/tables/schedule";
import { staff } from "../db/tables/studios";
import { isStillToCome } from "../sessions/needsCover";
import { staffColumns } from "../staff/listStaff";

const memberColumns = {
  ...staffColumns,
  email: staff.email,
  isOwner: sql`${staff.removedAt} is null and ${staff.userId} is not distinct from ${arg("ownerId")}`,
  hasJoined: sql`${staff.userId} is not null`,
  removedAt: staff.removedAt,
  upcomingSessions: sql`(
    select count(*) from ${sessions}
    where ${sessions.trainerId} = ${staff.id} and ${sessions.date} >= ${arg("today")} and ${isStillToCome})`,
};

const selectTeam = preparedSql<TeamMember>(sql`
  select ${selectList(memberColumns)} from ${staff}
  where ${staff.studioId} = ${arg("studioId")} and ${staff.id} = coalesce(${arg("onlyId")}, ${staff.id})
  order by ${staff.seq}`);

/** Present and former staff, or only the one with `onlyId`. */
export function listTeam(
  { db, studio, today, now }: StudioContext,
  onlyId: string | null = null,
): Promise<TeamMember[]> {
  return selectTeam(db, { studioId: studio.id, ownerId: studio.ownerId, today, now, onlyId });
}
