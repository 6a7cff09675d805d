import type { InvitedCard } from "@studiolo/contract/clients/routes";
import { Refusal } from "@studiolo/contract/Refusal";
import type { Instant } from "@studiolo/contract/time";
import { eq, sql } from "drizzle-orm";
import { saveCard } from "../cards/cardDetails";
import type { Db } from "../db/connection";
import { arg, namedStatement, prepared } from "../db/prepared";
import { studioTransaction } from "../db/studioTransaction";
import { cardInvitations, clients, type CardRow } from "../db/tables/clients";
import { studios } from "../db/tables/studios";
import { clientActor, type Caller } from "../platform/actor";
import type { Runtime } from "../platform/runtime";
import { digest } from "../platform/secrets";

const invitationByHash = prepared((db) =>
  db
    .select({ card: clients, studioName: studios.name, expiresAt: cardInvitations.expiresAt })
    .from(cardInvitations)
    .innerJoin(clients, eq(clients.id, cardInvitations.clientId))
    .innerJoin(studios, eq(studios.id, cardInvitations.studioId))
    .where(eq(cardInvitations.secretHash, arg("secretHash"))),
);

const endInvitation = namedStatement(sql`
  update ${cardInvitations} set expires_at = ${arg("now")} where client_id = ${arg("clientId")}`);

/** It stays open to the account that already holds its card, so that a retry succeeds. */
async function findOpenInvitation(
  { db, now }: { db: Db; now: Instant },
  caller: Caller,
  secret: string,
): Promise<{ card: CardRow; studioName: string }> {
  const [invitation] = await invitationByHash(db).execute({ secretHash: digest(secret) });
  const isUnused = invitation?.card.userId === null && now < invitation.expiresAt;
  if (isUnused || invitation?.card.userId === caller.userId) return invitation;
  throw new Refusal("card_invitation_spent");
}

export async function previewInvitation(
  { db, clock }: Runtime,
  caller: Caller,
  secret: string,
): Promise<InvitedCard> {
  const { card, studioName } = await findOpenInvitation({ db, now: clock.now() }, caller, secret);
  return { studioId: card.studioId, studioName, clientName: card.name };
}

export async function acceptInvitation(
  runtime: Runtime,
  caller: Caller,
  secret: string,
): Promise<InvitedCard> {
  const invited = await previewInvitation(runtime, caller, secret);
  await studioTransaction(
    runtime,
    { studioId: invited.studioId, topics: ["clients", "passes"] },
    async (tx) => {
      // Read again under the lock: someone else may have been quicker.
      const { card } = await findOpenInvitation(tx, caller, secret);
      if (card.userId) return;
      tx.send(endInvitation({ clientId: card.id, now: tx.now }));
      await saveCard(tx, clientActor(caller), card, {
        values: { userId: caller.userId, relation: null },
        summaries: ["Invitation to the app accepted"],
      });
    },
  );
  return invited;
}
