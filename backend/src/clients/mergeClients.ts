import type { CardDetails } from "@studiolo/contract/clients/card";
import { limits } from "@studiolo/contract/limits";
import { invalidField, Refusal } from "@studiolo/contract/Refusal";
import { eq } from "drizzle-orm";
import { handOverKeptVisits } from "../bookings/keptVisits";
import { saveCard } from "../cards/cardDetails";
import { findCard } from "../cards/findCard";
import type { StudioTx } from "../db/studioTransaction";
import { clients, type CardRow } from "../db/tables/clients";
import { carryPass } from "../passes/carryPass";
import { deductVisits } from "../passes/visits";
import type { StaffActor } from "../platform/actor";
import { moveCardRecords } from "./moveCardRecords";
import { settleDoubles } from "./settleDoubles";

/** Both notes, and the contacts that the kept card has no room for. */
function joinedNote(kept: CardRow, duplicate: CardRow): string {
  const spare = (label: string, own: string | null, other: string | null): string =>
    own && other && own !== other ? `${label}: ${other}` : "";
  const lines = new Set([
    kept.note,
    duplicate.note,
    spare("Other phone", kept.phone, duplicate.phone),
    spare("Other e-mail", kept.email, duplicate.email),
  ]);
  return [...lines].filter(Boolean).join("\n");
}

function joinedCard(kept: CardRow, duplicate: CardRow): Partial<CardRow> & { note: string } {
  const { email, claimable } = kept.email ? kept : duplicate;
  const relations = [kept, duplicate].filter(({ userId }) => userId).map(({ relation }) => relation);
  return {
    phone: kept.phone ?? duplicate.phone,
    email,
    claimable,
    note: joinedNote(kept, duplicate),
    userId: kept.userId ?? duplicate.userId,
    relation: relations.includes("own") ? "own" : (relations.find(Boolean) ?? null),
    madeByStaff: kept.madeByStaff || duplicate.madeByStaff,
    archived: kept.archived && duplicate.archived,
    createdAt: kept.createdAt < duplicate.createdAt ? kept.createdAt : duplicate.createdAt,
  };
}

/** The card keeps its name, and takes the duplicate's history, passes, debt and holder. */
export async function mergeClients(
  tx: StudioTx,
  actor: StaffActor,
  { clientId, duplicateId }: { clientId: string; duplicateId: string },
): Promise<CardDetails> {
  if (clientId === duplicateId) throw invalidField("duplicateId", "Choose another card");
  const kept = await findCard(tx, actor, clientId);
  const duplicate = await findCard(tx, actor, duplicateId);
  if (kept.userId && duplicate.userId && kept.userId !== duplicate.userId)
    throw new Refusal("cards_held_apart");
  const values = joinedCard(kept, duplicate);
  if (values.note.length > limits.textLength) {
    throw invalidField(
      "duplicateId",
      `Together the notes pass ${limits.textLength} characters. Shorten one first`,
    );
  }

  const { toCarry, lackingVisitIds } = await settleDoubles(tx, actor, [clientId, duplicateId]);
  await moveCardRecords(tx, duplicateId, clientId);
  await tx.db.delete(clients).where(eq(clients.id, duplicateId));
  const merged = await saveCard(tx, actor, kept, {
    values,
    summaries: ["A duplicate was merged into this card"],
  });
  for (const carried of toCarry) await carryPass(tx, carried);
  await handOverKeptVisits(tx, clientId);
  await deductVisits(tx, lackingVisitIds);
  return merged;
}
