import type { StudioTx } from "../db/studioTransaction";
import { notifyClients } from "../notices/notify";
import { sessionText, type PricedSession } from "../sessions/findSession";
import { removeEntries } from "./removeEntries";
import type { SkipReason } from "./waitlistSql";

export interface Waiter {
  entryId: string;
  session: Pick<PricedSession, "serviceName" | "start">;
  card: { id: string; name: string };
}

const explanations: Record<SkipReason, string> = {
  expired: "no place came free with enough notice",
  archived: "the studio has archived the card",
  booked: "there is another booking at that time",
};

/** Closes the entries, and tells their clients why. */
export function skipWaiters(tx: StudioTx, waiters: Waiter[], reason: SkipReason): void {
  const entryIds = waiters.map((waiter) => waiter.entryId);
  removeEntries(tx, entryIds);
  notifyClients(
    tx,
    waiters.map(({ card, session }) => ({
      clientId: card.id,
      kind: "waitlist_closed",
      title: "Taken off the waitlist",
      body: `${card.name} is no longer waiting for ${sessionText(tx, session)}: ${explanations[reason]}.`,
    })),
  );
}
