import type { ClosureEffect, NewClosure } from "@studiolo/contract/closures/routes";
import { groupBy } from "@studiolo/contract/groupBy";
import type { ChangeEffect } from "@studiolo/contract/schedule/shapes";
import { dateText, rangeText } from "@studiolo/contract/wording";
import type { StudioTx } from "../db/studioTransaction";
import { notifyClients, type NoticeDraft } from "../notices/notify";
import { gaining, type PassExtension } from "../passes/closureExtension";
import type { StaffActor } from "../platform/actor";
import { type CalledOff, tellOfCalledOff } from "../schedule/cancelSessions";
import { messageBody } from "../schedule/messageBody";

export function describePasses(planned: PassExtension[]): ClosureEffect["passes"] {
  return gaining(planned).map(({ passId, name, card, days, expiresAt }) => ({
    id: passId,
    name,
    clientName: card.name,
    days,
    expiresAt,
  }));
}

/** One person's whole news of a closure. Only lost places make it urgent enough for e-mail. */
function closureNotice(closure: NewClosure, held: PassExtension[] = [], lostPlaces?: string): NoticeDraft {
  const passLines = held.map(({ card, name, expiresAt }) => {
    const whose = card.isForFamily ? `${card.name}’s` : "Your";
    return `${whose} pass “${name}” now runs until ${dateText(expiresAt)}.`;
  });
  return {
    kind: lostPlaces ? "studio_closed" : "pass_changed",
    title: `Closed ${rangeText(closure)}`,
    body: messageBody(closure.note, lostPlaces && `Cancelled at no charge:\n${lostPlaces}`, ...passLines),
  };
}

/** Sends one message a person, about their lost places and their passes together. */
export async function tellOfClosure(
  tx: StudioTx,
  actor: StaffActor,
  closure: NewClosure,
  { planned, ...calledOff }: CalledOff & { planned: PassExtension[] },
): Promise<ChangeEffect> {
  const passesOf = groupBy(gaining(planned), ({ card }) => card.person);
  const told = new Set<string>();
  const effect = await tellOfCalledOff(tx, actor, calledOff, {
    note: closure.note,
    closureNotice({ person, list }) {
      told.add(person);
      return closureNotice(closure, passesOf.get(person), list);
    },
  });

  const otherHolders = [...passesOf.values()].filter(
    ([{ card }]) => card.hasAccount && !told.has(card.person),
  );
  notifyClients(
    tx,
    otherHolders.map((own) => ({ ...closureNotice(closure, own), clientId: own[0].card.clientId })),
  );
  return effect;
}
