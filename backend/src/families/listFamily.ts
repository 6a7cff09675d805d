import type { Family } from "@studiolo/contract/families/routes";
import { getTableColumns, sql, type SQL } from "drizzle-orm";
import { isSameName, pickOwnCard } from "../cards/ownCard";
import { arg, preparedSql } from "../db/prepared";
import { selectList } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import { clients, type CardRow } from "../db/tables/clients";
import { debtOf } from "../money/balances";
import type { Actor } from "../platform/actor";

type CardWithDue = CardRow & { due: number };

export function cardsWithDues(
  condition: SQL,
): (context: StudioContext, values: object) => Promise<CardWithDue[]> {
  const query = preparedSql<CardWithDue>(sql`
    select ${selectList({ ...getTableColumns(clients), due: debtOf(clients.id) })}
    from ${clients}
    where ${clients.studioId} = ${arg("studioId")} and ${condition}
    order by ${clients.seq}`);
  return ({ db, studio }, values) => query(db, { ...values, studioId: studio.id, scopeTrainerId: null });
}

/** The holder's own card comes first, and other archived ones last. */
export function describeFamily(
  cards: CardWithDue[],
  own: CardRow | undefined,
  isOwnCertain: boolean,
): Family {
  const items = cards.map(({ id, name, due, archived, relation }) => ({
    id,
    name,
    due,
    archived,
    isOwn: id === own?.id,
    isUnsure: relation === null && !isOwnCertain,
  }));
  return {
    items: items.sort(
      (one, other) =>
        Number(other.isOwn) - Number(one.isOwn) || Number(one.archived) - Number(other.archived),
    ),
    due: items.reduce((sum, member) => sum + member.due, 0),
  };
}

const cardsOfAccount = cardsWithDues(sql`${clients.userId} = ${arg("userId")}`);

export async function listFamily(context: StudioContext, actor: Actor): Promise<Family> {
  const cards = await cardsOfAccount(context, { userId: actor.userId });
  const own = pickOwnCard(cards, actor.name);
  const isOwnCertain = own !== undefined && (own.relation === "own" || isSameName(own.name, actor.name));
  return describeFamily(cards, own, isOwnCertain);
}
