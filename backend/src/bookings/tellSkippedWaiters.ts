import type { StudioTx } from "../db/studioTransaction";
import { notifyClients } from "../notices/notify";
import { sessionText, type PricedSession } from "../sessions/findSession";
import type { SkipReason } from "./waitlistSql";

export interface SkippedWaiter {
  session: Pick<PricedSession, "serviceName" | "start">;
  card: { id: string; name: string };
  reason: SkipReason;
}

const explanations: Record<SkipReason, string> = {
  expired: "no place came free with enough notice",
  archived: "the studio has archived the card",
  booked: "there is another booking at that time",
};

/** Tells clients why their entries were closed. */
export function tellSkippedWaiters(tx: StudioTx, waiters: SkippedWaiter[]): void {
  notifyClients(
    tx,
    waiters.map(({ card, session, reason }) => ({
      clientId: card.id,
      kind: "waitlist_closed",
      title: "Taken off the waitlist",
      body: `${card.name} is no longer waiting for ${sessionText(tx, session)}: ${explanations[reason]}.`,
    })),
  );
}
