import type { CardDetails } from "@studiolo/contract/clients/card";
import { eq } from "drizzle-orm";
import { saveCard } from "../cards/cardDetails";
import { findCard } from "../cards/findCard";
import type { StudioTx } from "../db/studioTransaction";
import { users } from "../db/tables/accounts";
import { cardInvitations, type CardRow } from "../db/tables/clients";
import { returnLapsedVisits } from "../passes/returnLapsedVisits";
import type { StaffActor } from "../platform/actor";

async function hasHoldersEmail({ db }: StudioTx, { userId, email }: CardRow): Promise<boolean> {
  if (!userId) return false;
  const [holder] = await db.select({ email: users.email }).from(users).where(eq(users.id, userId));
  return holder?.email === email;
}

/** Neither the holder's e-mail nor an earlier invitation takes the card back. Another e-mail on it may claim it. */
export async function unlinkClient(
  tx: StudioTx,
  actor: StaffActor,
  { clientId }: { clientId: string },
): Promise<CardDetails> {
  const card = await findCard(tx, actor, clientId);
  await tx.db.delete(cardInvitations).where(eq(cardInvitations.clientId, clientId));
  const claimable = card.claimable && !(await hasHoldersEmail(tx, card));
  const unlinked = await saveCard(tx, actor, card, {
    values: { userId: null, relation: null, claimable, offeredTo: claimable ? card.email : null },
    summaries: card.userId ? ["Card unlinked from its account"] : [],
  });
  await returnLapsedVisits(tx, { clientId });
  return unlinked;
}
