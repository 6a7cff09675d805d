import { invitationDays, type CardInvitation } from "@studiolo/contract/clients/routes";
import { Refusal } from "@studiolo/contract/Refusal";
import { addMinutes } from "@studiolo/contract/time";
import { and, eq, lt } from "drizzle-orm";
import { cardToServe } from "../cards/findCard";
import type { StudioTx } from "../db/studioTransaction";
import { cardInvitations } from "../db/tables/clients";
import type { StaffActor } from "../platform/actor";
import { digest, randomSecret } from "../platform/secrets";

/** A link that was sent earlier keeps working, until one of the card's links is used. */
export async function inviteClient(
  tx: StudioTx,
  actor: StaffActor,
  { clientId }: { clientId: string },
): Promise<CardInvitation> {
  const card = await cardToServe(tx, actor, clientId);
  if (card.userId) throw new Refusal("card_already_linked");

  const studioId = tx.studio.id;
  const secret = randomSecret();
  const expiresAt = addMinutes(tx.now, invitationDays * 24 * 60);
  await tx.db
    .delete(cardInvitations)
    .where(and(eq(cardInvitations.studioId, studioId), lt(cardInvitations.expiresAt, tx.now)));
  await tx.db.insert(cardInvitations).values({ secretHash: digest(secret), studioId, clientId, expiresAt });
  return { url: `${tx.runtime.settings.publicUrl}/app/invitation/${secret}`, expiresAt };
}
