import type { SocketEvent } from "@studiolo/contract/events";
import { sql, type SQL } from "drizzle-orm";
import type { Db } from "../../db/connection";
import { arg, preparedSql } from "../../db/prepared";
import { jsonObject } from "../../db/sqlParts";

export const channel = "studiolo";

/** Keep the lists short: one NOTIFY holds 8,000 bytes. For many people, emit one event each. */
export interface Audience {
  userIds?: string[];
  /** The accounts that hold these cards. Only holders hear an event through a sign-in by bot. */
  clientIds?: string[];
  /** Holders whom the writer already knows. With no cards or staff to look up, the event goes out sooner. */
  holderIds?: string[];
  /** All staff, or the managers and the listed staff ids. */
  staff?: "all" | string[];
  /** An account that hears of it another way. */
  exceptUserId?: string | null;
}

export interface AddressedEvent {
  event: SocketEvent;
  audience: Audience;
}

export type Broadcast = AddressedEvent | { signedOutUserId: string };

// Broadcasts hold ids alone, so each character is one byte.
const longestPayload = 7900;

/** The broadcasts in as few NOTIFY payloads as they fit in, each a JSON list. */
export function asPayloads(messages: Broadcast[]): string {
  const lists: string[] = [];
  for (const text of messages.map((message) => JSON.stringify(message))) {
    const hasRoom = (lists.at(-1)?.length ?? Infinity) + text.length < longestPayload;
    lists.push(hasRoom ? `${lists.pop()},${text}` : text);
  }
  return lists.map((list) => `[${list}]`).join("\n");
}

/** Takes the value `payloads`, from `asPayloads`. */
export const notifyEach = sql`
  select count(pg_notify(${channel}, payload)) from string_to_table(${arg("payloads")}, chr(10)) as payload`;

const notifyAll = preparedSql(notifyEach);

/** For a statement that finds the audience itself: evaluating this emits the event. Needs the value `studioId`. */
export function emitInSql(
  type: SocketEvent["type"],
  details: Record<string, SQL>,
  audience: Partial<Record<keyof Audience, SQL>>,
): SQL {
  const event = jsonObject({ type: sql`${type}::text`, studioId: sql`${arg("studioId")}::uuid`, ...details });
  return sql`pg_notify(${channel}, ${jsonObject({ event, audience: jsonObject(audience) })}::text)`;
}

/** Tells every server process. Inside a transaction, PostgreSQL holds it back until the commit. */
export async function broadcast(db: Db, messages: Broadcast[]): Promise<void> {
  if (messages.length > 0) await notifyAll(db, { payloads: asPayloads(messages) });
}
