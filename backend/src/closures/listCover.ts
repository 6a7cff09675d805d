import { isOfferedBy } from "@studiolo/contract/appointments/isOfferedBy";
import type { CoverFilter, SessionToCover, Substitute } from "@studiolo/contract/closures/routes";
import { limits } from "@studiolo/contract/limits";
import type { ListedSession } from "@studiolo/contract/schedule/shapes";
import type { Service } from "@studiolo/contract/services/routes";
import { addMinutes } from "@studiolo/contract/time";
import type { List } from "@studiolo/contract/values";
import { sql, type SQL } from "drizzle-orm";
import { findBlocks, type Block } from "../availability/findBlocks";
import { arg, preparedSql } from "../db/prepared";
import type { StudioContext } from "../db/studioContext";
import { sessions } from "../db/tables/schedule";
import type { StaffActor } from "../platform/actor";
import { listServices } from "../services/listServices";
import { selectListedSessions } from "../sessions/listSessions";
import { isAway, isStillToCome, needsCover } from "../sessions/needsCover";
import { sessionScope } from "../sessions/sessionScope";

const soonestWhere = (condition: SQL) =>
  preparedSql<ListedSession>(sql`
    ${selectListedSessions} and ${condition}
      and ${sessions.date} between ${arg("from")} and ${arg("to")}
      and ${sessions.trainerId} = coalesce(${arg("staffId")}, ${sessions.trainerId})
    order by ${sessions.start} limit ${limits.pageRows}`);

const queries = {
  all: soonestWhere(isStillToCome),
  uncovered: soonestWhere(sql`${isAway} and ${needsCover}`),
};

function asSubstitute(id: string, block: Block | null | undefined, service?: Service): Substitute[] {
  if (block && block !== "off_hours") return [];
  const offersIt = !service || isOfferedBy(service, id);
  return [{ id, caveat: offersIt ? (block ?? null) : "other_services" }];
}

export async function listCover(
  context: StudioContext,
  actor: StaffActor,
  { staffId, from, to, sessions: which }: CoverFilter,
): Promise<List<SessionToCover>> {
  const listed = await queries[which](context.db, {
    ...sessionScope(context, actor),
    now: context.now,
    today: context.today,
    staffId: staffId ?? null,
    from: from ?? context.today,
    to: to ?? "infinity",
  });
  if (listed.length === 0) return { items: [] };

  const services = new Map(
    (await listServices(context, actor)).items.map((service) => [service.id, service]),
  );
  const spans = listed.map(({ date, start, durationMin, serviceId }) => ({
    date,
    start,
    endsAt: addMinutes(start, durationMin),
    cleanupMin: services.get(serviceId)?.cleanupMin ?? 0,
  }));
  const team = await findBlocks(context, spans);

  const items = listed.map((session, index) => {
    const service = services.get(session.serviceId);
    const free = team.flatMap((member) => asSubstitute(member.staffId, member.blocks[index], service));
    const substitutes = [...free.filter(({ caveat }) => !caveat), ...free.filter(({ caveat }) => caveat)];
    return { ...session, substitutes };
  });
  return { items };
}
