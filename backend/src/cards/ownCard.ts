import { and, eq } from "drizzle-orm";
import { arg, prepared } from "../db/prepared";
import { searchKey } from "../db/searchKey";
import { only } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import type { StudioTx } from "../db/studioTransaction";
import { clients, type CardRow } from "../db/tables/clients";
import type { Actor } from "../platform/actor";

const cardsOfAccount = prepared((db) =>
  db
    .select()
    .from(clients)
    .where(and(eq(clients.userId, arg("userId")), eq(clients.studioId, arg("studioId"))))
    .orderBy(clients.seq),
);

export function heldCards({ db, studio }: StudioContext, userId: string): Promise<CardRow[]> {
  return cardsOfAccount(db).execute({ userId, studioId: studio.id });
}

export function isSameName(one: string, other: string): boolean {
  const sortedWords = (name: string): string => searchKey(name).split(" ").sort().join(" ");
  return sortedWords(one) === sortedWords(other);
}

/**
 * The card that the holder said is theirs. Until they say, the one in their name, or their only one.
 * An archived one gives way to a live duplicate.
 */
export function pickOwnCard(cards: CardRow[], holderName: string): CardRow | undefined {
  const unanswered = cards.filter((card) => card.relation === null);
  const theirs = [
    ...cards.filter((card) => card.relation === "own"),
    ...unanswered.filter((card) => isSameName(card.name, holderName)),
  ];
  return (
    theirs.find((card) => !card.archived) ?? theirs[0] ?? (cards.length === 1 ? unanswered[0] : undefined)
  );
}

export async function makeOwnCard(tx: StudioTx, actor: Actor): Promise<CardRow> {
  const name = actor.name || actor.email;
  const rows = await tx.db
    .insert(clients)
    .values({
      studioId: tx.studio.id,
      name,
      searchKey: searchKey(name),
      email: actor.email,
      phone: actor.phone,
      userId: actor.userId,
      relation: "own",
      madeByStaff: false,
      createdAt: tx.now,
    })
    .returning();
  tx.emit({ type: "membership.changed" }, { userIds: [actor.userId] });
  return only(rows);
}

/** The actor's own card in this studio, made on first need. */
export async function ownCard(tx: StudioTx, actor: Actor): Promise<CardRow> {
  return pickOwnCard(await heldCards(tx, actor.userId), actor.name) ?? makeOwnCard(tx, actor);
}
