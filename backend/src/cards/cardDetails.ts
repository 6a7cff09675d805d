import type { CardDetails } from "@studiolo/contract/clients/card";
import { isNotNull, sql } from "drizzle-orm";
import { logChanges } from "../db/logChanges";
import { arg, preparedSql } from "../db/prepared";
import { only, selectList } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { clients, type CardRow } from "../db/tables/clients";
import type { Actor } from "../platform/actor";
import { accountThatProved } from "./createCard";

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

const updateCard = preparedSql<CardDetails & { holderId: string | null }>(sql`
  update ${clients}
  set name = ${arg("name")}, search_key = ${arg("searchKey")}, phone = ${arg("phone")}, email = ${arg("email")},
    note = ${arg("note")}, archived = ${arg("archived")}, made_by_staff = ${arg("madeByStaff")},
    created_at = ${arg("createdAt")}, relation = ${arg("relation")}, claimable = ${arg("claimable")},
    user_id = coalesce(${arg("userId")}, ${accountThatProved(arg("offeredTo"))})
  where id = ${arg("id")}
  returning ${selectList({ ...cardDetailColumns, holderId: clients.userId })}`);

interface CardEdit {
  /** A card without a holder goes to the account that has proved the address `offeredTo`. */
  values: Partial<Omit<CardRow, "id" | "seq" | "studioId"> & { offeredTo: string | null }>;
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
  const { holderId, ...details } = only(await updateCard(tx.db, { offeredTo: null, ...card, ...values }));
  const userIds = [card.userId, holderId].filter((userId) => userId !== null);
  if (userIds.length > 0) tx.emit({ type: "membership.changed" }, { userIds });
  logChanges(
    tx,
    actor,
    summaries.map((summary) => ({ about: "client", aboutId: card.id, clientId: card.id, summary })),
  );
  return details;
}
