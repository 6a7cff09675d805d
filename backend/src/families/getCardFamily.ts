import type { Family } from "@studiolo/contract/families/routes";
import { found } from "@studiolo/contract/Refusal";
import { sql } from "drizzle-orm";
import { arg } from "../db/prepared";
import type { StudioContext } from "../db/studioContext";
import { clients, type CardRow } from "../db/tables/clients";
import { cardsWithDues, describeFamily } from "./listFamily";

type Tie = "account" | "email" | null;

/** Until someone signs in, the cards that wait for the same e-mail count as one family. */
function tieOf(card: CardRow): Tie {
  if (card.userId) return "account";
  return card.email && card.claimable ? "email" : null;
}

const cardsOfFamily = cardsWithDues(sql`${clients.id} = any(array(
  with card as (select * from ${clients} where id = ${arg("clientId")})
  select id from card
  union
  select other.id from card join ${clients} as other using (studio_id, user_id)
  union
  select other.id from card join ${clients} as other using (studio_id, email)
  where card.user_id is null and other.user_id is null and card.claimable and other.claimable
))`);

export async function getCardFamily(
  context: StudioContext,
  clientId: string,
): Promise<Family & { tie: Tie }> {
  const cards = await cardsOfFamily(context, { clientId });
  const tie = tieOf(found(cards[0], context.words.client));
  // Going by the holder's name here would show a studio something of the account's profile.
  const own = cards.find((card) => card.relation === "own");
  return { ...describeFamily(cards, own, true), tie };
}
