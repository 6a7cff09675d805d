import type { ClosureEffect, NewClosure } from "@studiolo/contract/closures/routes";
import { groupBy } from "@studiolo/contract/groupBy";
import { dateText, rangeText } from "@studiolo/contract/wording";
import { sql } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import { isOneOf } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import { clients } from "../db/tables/clients";
import type { NoticeDraft } from "../notices/notify";
import type { PassExtension } from "../passes/closureExtension";
import { cardOfPerson, type CardOfPerson } from "../schedule/findPlaces";
import { messageBody } from "../schedule/messageBody";

interface HeldExtension {
  card: CardOfPerson;
  extension: PassExtension;
}

const cardsWithIds = preparedSql<CardOfPerson>(sql`
  select ${cardOfPerson} from ${clients}
  where ${isOneOf(clients.id, arg("clientIds"))} order by ${clients.searchKey}, ${clients.id}`);

/** In the order of the holders' names. */
export async function withHolders(
  { db }: StudioContext,
  extensions: PassExtension[],
): Promise<HeldExtension[]> {
  if (extensions.length === 0) return [];
  const byCard = groupBy(extensions, ({ clientId }) => clientId);
  const cards = await cardsWithIds(db, { clientIds: [...byCard.keys()] });
  return cards.flatMap((card) => byCard.get(card.clientId)?.map((extension) => ({ card, extension })) ?? []);
}

export function describePasses(held: HeldExtension[]): ClosureEffect["passes"] {
  return held.map(({ card, extension: { passId, name, days, expiresAt } }) => ({
    id: passId,
    name,
    clientName: card.name,
    days,
    expiresAt,
  }));
}

/** One person's whole news of a closure. Only lost places make it urgent enough for e-mail. */
export function closureNotice(
  closure: NewClosure,
  held: HeldExtension[] = [],
  lostPlaces?: string,
): NoticeDraft {
  const passLines = held.map(({ card, extension }) => {
    const whose = card.isForFamily ? `${card.name}’s` : "Your";
    return `${whose} pass “${extension.name}” now runs until ${dateText(extension.expiresAt)}.`;
  });
  return {
    kind: lostPlaces ? "studio_closed" : "pass_changed",
    title: `Closed ${rangeText(closure)}`,
    body: messageBody(closure.note, lostPlaces && `Cancelled at no charge:\n${lostPlaces}`, ...passLines),
  };
}
