import type { CardDetails } from "@studiolo/contract/clients/card";
import { eq } from "drizzle-orm";
import { saveCard } from "../cards/cardDetails";
import { findCard } from "../cards/findCard";
import type { StudioTx } from "../db/studioTransaction";
import { cardInvitations } from "../db/tables/clients";
import { returnLapsedVisits } from "../passes/returnLapsedVisits";
import type { StaffActor } from "../platform/actor";

/** Neither the card's present e-mail nor an earlier invitation takes it back afterwards. */
export async function unlinkClient(
  tx: StudioTx,
  actor: StaffActor,
  { clientId }: { clientId: string },
): Promise<CardDetails> {
  const card = await findCard(tx, actor, clientId);
  await tx.db.delete(cardInvitations).where(eq(cardInvitations.clientId, clientId));
  const unlinked = await saveCard(tx, actor, card, {
    values: { userId: null, relation: null, claimable: false },
    summaries: card.userId ? ["Card unlinked from its account"] : [],
  });
  await returnLapsedVisits(tx, { clientId });
  return unlinked;
}
