import type { Conversation } from "@studiolo/contract/inbox/routes";
import { sql } from "drizzle-orm";
import { createCard } from "../cards/createCard";
import { isSameName } from "../cards/ownCard";
import { arg, namedStatement, preparedSql } from "../db/prepared";
import { containing, searchKey, wordsLongestFirst } from "../db/searchKey";
import type { StudioTx } from "../db/studioTransaction";
import { clients } from "../db/tables/clients";
import { conversations } from "../db/tables/inbox";
import { getConversation } from "./conversations";

const cardsWithContact = preparedSql<{ id: string; name: string }>(sql`
  select id, name from ${clients}
  where studio_id::text = ${arg("studioId")} and search_key like ${arg("longestWord")}
    and (email = ${arg("email")} or phone = ${arg("phone")})`);

const attachCard = namedStatement(sql`
  update ${conversations} set client_id = ${arg("clientId")} where id = ${arg("conversationId")}`);

/** A family shares its phone and e-mail, so the name has to agree too. */
async function cardOfEnquirer(
  tx: StudioTx,
  { name, email, phone }: Conversation,
): Promise<{ id: string } | undefined> {
  const [longest = ""] = wordsLongestFirst(searchKey(name));
  const wanted = { studioId: tx.studio.id, longestWord: containing(longest), email, phone };
  return (await cardsWithContact(tx.db, wanted)).find((card) => isSameName(card.name, name));
}

export async function makeClientOfEnquiry(tx: StudioTx, conversationId: string): Promise<Conversation> {
  const thread = await getConversation(tx, conversationId);
  if (thread.clientId) return thread;
  const { name, email, phone } = thread;
  const card = (await cardOfEnquirer(tx, thread)) ?? (await createCard(tx, { name, email, phone }));
  tx.send(attachCard({ clientId: card.id, conversationId }));
  return { ...thread, clientId: card.id };
}
