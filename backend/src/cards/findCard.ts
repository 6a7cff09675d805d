import { found, Refusal } from "@studiolo/contract/Refusal";
import { and, eq } from "drizzle-orm";
import { arg, prepared } from "../db/prepared";
import type { StudioContext } from "../db/studioContext";
import type { StudioTx } from "../db/studioTransaction";
import { clients, type CardRow } from "../db/tables/clients";
import type { Actor } from "../platform/actor";
import { ownCard } from "./ownCard";

const cardById = prepared((db) =>
  db
    .select()
    .from(clients)
    .where(and(eq(clients.id, arg("clientId")), eq(clients.studioId, arg("studioId")))),
);

/** Any card of the studio for staff; for a client, only one that they hold. */
export async function findCard(context: StudioContext, actor: Actor, clientId: string): Promise<CardRow> {
  const [card] = await cardById(context.db).execute({ clientId, studioId: context.studio.id });
  const isVisible = actor.role !== "client" || card?.userId === actor.userId;
  return found(isVisible ? card : undefined, context.words.client);
}

export function checkIsServed({ archived, name }: Pick<CardRow, "archived" | "name">): void {
  if (archived) throw new Refusal("card_archived", { name });
}

/** The card that a booking, waitlist entry or purchase is for: the named one, or the actor's own. */
export async function cardToServe(tx: StudioTx, actor: Actor, clientId?: string): Promise<CardRow> {
  const card = clientId ? await findCard(tx, actor, clientId) : await ownCard(tx, actor);
  checkIsServed(card);
  return card;
}
