import { socketSignedOutCode } from "@studiolo/contract/events";
import { groupBy } from "@studiolo/contract/groupBy";
import type { Db } from "../../db/connection";
import { findCaller } from "../findCaller";
import type { AddressedEvent, Broadcast } from "./broadcast";
import { lookUpAudiences } from "./lookUpAudiences";
import type { SocketDirectory } from "./SocketDirectory";

/** Gathers what arrives together, or during the previous batch, and keeps its order. `relay` must not reject. */
export function inBatches(relay: (messages: Broadcast[]) => Promise<void>): (messages: Broadcast[]) => void {
  const waiting: Broadcast[] = [];
  let turn = Promise.resolve();
  return (messages) => {
    if (waiting.length === 0) turn = turn.then(() => relay(waiting.splice(0)));
    waiting.push(...messages);
  };
}

async function closeEndedSignIns(db: Db, directory: SocketDirectory, userId: string): Promise<void> {
  for (const { socket, token } of directory.of(userId)) {
    if (!(await findCaller(db, token))) socket.close(socketSignedOutCode);
  }
}

async function sendEvents(db: Db, directory: SocketDirectory, events: AddressedEvent[]): Promise<void> {
  const accountsOf = await lookUpAudiences(db, events);
  for (const addressed of events) {
    const { everyone, cardHolders } = accountsOf(addressed);
    const frame = JSON.stringify(addressed.event);
    for (const userId of everyone) {
      for (const { socket, onlyStudioId } of directory.of(userId)) {
        const isInBotScope = onlyStudioId === addressed.event.studioId && cardHolders.includes(userId);
        if (onlyStudioId === null || isInBotScope) socket.send(frame);
      }
    }
  }
}

/** Passes broadcasts on to this process's sockets. */
export async function relayBroadcasts(
  db: Db,
  directory: SocketDirectory,
  messages: Broadcast[],
): Promise<void> {
  if (directory.isEmpty) return;
  for (const message of messages) {
    if ("signedOutUserId" in message) await closeEndedSignIns(db, directory, message.signedOutUserId);
  }
  const events = messages.filter((message) => "event" in message);
  const byUrgency = groupBy(events, ({ audience }) => audience.holderIds !== undefined);
  await sendEvents(db, directory, byUrgency.get(true) ?? []);
  await sendEvents(db, directory, byUrgency.get(false) ?? []);
}
