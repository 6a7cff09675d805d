import { isOfferedBy } from "@studiolo/contract/appointments/isOfferedBy";
import type { SlotSearch } from "@studiolo/contract/appointments/routes";
import { found, Refusal } from "@studiolo/contract/Refusal";
import type { Service } from "@studiolo/contract/services/routes";
import type { DayRange, Instant } from "@studiolo/contract/time";
import { sql } from "drizzle-orm";
import type { Diary } from "../availability/diary";
import { diaryRows, diaryValues, toDiary, type DiaryRow } from "../availability/loadDiaries";
import { arg, preparedSql } from "../db/prepared";
import { selectList } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import { sessions } from "../db/tables/schedule";
import { services } from "../db/tables/studios";
import type { Actor } from "../platform/actor";
import { serviceColumns } from "../services/findService";
import { hasKeptVisits } from "../sessions/sessionColumns";
import { staffScope } from "../staff/staffScope";

/** An appointment service, with the diaries of the people asked for who offer it. */
export interface Offer {
  service: Service;
  diaries: Diary[];
  /** Whether the studio has kept someone's visit of this service at the `start` asked for. */
  hasKeptVisits: boolean;
}

// `offset 0` keeps the planner to the index by day.
const isKeptAtStart = sql`${services.id} in (
  select service_id from ${sessions}
  where studio_id = ${arg("studioId")} and date = ${arg("from")} and start = ${arg("start")} and ${hasKeptVisits}
  offset 0)`;

const serviceWithDiaries = preparedSql<Service & { rows: DiaryRow[] | null; kept: boolean }>(sql`
  select ${selectList(serviceColumns)}, (select json_agg(diary) from (${diaryRows}) as diary) as rows,
    ${isKeptAtStart} as kept
  from ${services}
  where ${services.id} = ${arg("serviceId")} and ${services.studioId} = ${arg("studioId")}`);

export async function loadOffer(
  context: StudioContext,
  actor: Actor | null,
  { serviceId, trainerId, exceptSessionId, from, to, start }: SlotSearch & DayRange & { start?: Instant },
): Promise<Offer> {
  const staffId = staffScope(context, actor, trainerId);
  const exceptSessionIds = exceptSessionId ? [exceptSessionId] : [];
  const values = diaryValues(context, { from, to, staffId, exceptSessionIds });
  const [answer] = await serviceWithDiaries(context.db, { serviceId, start, ...values });

  const { rows, kept, ...service } = found(answer, "service");
  if (service.archived) throw new Refusal("service_archived");
  if (service.kind !== "appointment") throw new Refusal("service_is_for_groups");
  const diaries = found(rows, context.words.trainer)
    .filter((row) => isOfferedBy(service, row.staffId))
    .map((row) => toDiary(row, context.studio.timeZone));
  return { service, diaries, hasKeptVisits: kept };
}
