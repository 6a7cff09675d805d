import type { CardDetails } from "@studiolo/contract/clients/card";
import { eq, isNotNull, sql } from "drizzle-orm";
import type { PgUpdateSetSource } from "drizzle-orm/pg-core";
import { logChanges } from "../db/logChanges";
import { only } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { clients, type CardRow } from "../db/tables/clients";
import type { Actor } from "../platform/actor";

/** Selects `CardDetails`. */
export const cardDetailColumns = {
  id: clients.id,
  name: clients.name,
  phone: clients.phone,
  email: clients.email,
  note: clients.note,
  archived: clients.archived,
  isLinked: sql<boolean>`${isNotNull(clients.userId)}`,
  createdAt: clients.createdAt,
};

interface CardEdit {
  values: PgUpdateSetSource<typeof clients>;
  /** For the change log, one line each. */
  summaries: string[];
}

/** Writes and logs a change to a card, and refreshes the app of whoever holds it or has just lost it. */
export async function saveCard(
  tx: StudioTx,
  actor: Actor,
  card: CardRow,
  { values, summaries }: CardEdit,
): Promise<CardDetails> {
  const { holderId, ...details } = only(
    await tx.db
      .update(clients)
      .set(values)
      .where(eq(clients.id, card.id))
      .returning({ ...cardDetailColumns, holderId: clients.userId }),
  );
  const userIds = [card.userId, holderId].filter((userId) => userId !== null);
  if (userIds.length > 0) tx.emit({ type: "membership.changed" }, { userIds });
  logChanges(
    tx,
    actor,
    summaries.map((summary) => ({ about: "client", aboutId: card.id, clientId: card.id, summary })),
  );
  return details;
}
