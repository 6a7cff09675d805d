import { sql } from "drizzle-orm";
import type { Db } from "../../db/connection";
import { arg, preparedSql } from "../../db/prepared";
import { clients } from "../../db/tables/clients";
import { staff } from "../../db/tables/studios";
import type { AddressedEvent } from "./broadcast";

interface Member {
  id: string;
  studioId: string;
  userId: string;
  role: "manager" | "trainer" | "client";
}

interface Accounts {
  everyone: Set<string>;
  cardHolders: string[];
}

const staffAndHolders = preparedSql<Member>(sql`
  select id, studio_id as "studioId", user_id as "userId", role from ${staff}
  where studio_id = any(${arg("studioIds")}::uuid[]) and removed_at is null and user_id is not null
  union all
  select id, studio_id, user_id, 'client'
  from (select * from ${clients} where id = any(${arg("clientIds")}::uuid[]) offset 0) as card
  where user_id is not null`);

function isChosen(
  seat: Member,
  { event, audience: { staff: chosen, exceptUserId } }: AddressedEvent,
): boolean {
  if (!chosen || seat.studioId !== event.studioId || seat.userId === exceptUserId) return false;
  return chosen === "all" || seat.role === "manager" || chosen.includes(seat.id);
}

/**
 * One query for all the events, giving the function that names each one's accounts.
 * Roles are read afresh, so a removal or demotion holds on open sockets at once.
 */
export async function lookUpAudiences(
  db: Db,
  events: AddressedEvent[],
): Promise<(addressed: AddressedEvent) => Accounts> {
  const studioIds = [
    ...new Set(events.flatMap(({ event, audience }) => (audience.staff ? event.studioId : []))),
  ];
  const clientIds = [...new Set(events.flatMap(({ audience }) => audience.clientIds ?? []))];
  const members =
    studioIds.length + clientIds.length > 0 ? await staffAndHolders(db, { studioIds, clientIds }) : [];
  const seats = members.filter(({ role }) => role !== "client");
  const accountOf = new Map(members.map(({ id, userId }) => [id, userId]));

  return (addressed) => {
    const { userIds = [], holderIds = [], clientIds: cards = [] } = addressed.audience;
    const cardHolders = [...holderIds, ...cards.flatMap((card) => accountOf.get(card) ?? [])];
    const team = seats.filter((seat) => isChosen(seat, addressed)).map(({ userId }) => userId);
    return { cardHolders, everyone: new Set([...userIds, ...cardHolders, ...team]) };
  };
}
