import type { SocketEvent } from "@studiolo/contract/events";
import { sql } from "drizzle-orm";
import type { Db } from "../../db/connection";
import { arg, prepared } from "../../db/prepared";

export const channel = "studiolo";

/** Keep the lists short: one NOTIFY holds 8,000 bytes. For many people, emit one event each. */
export interface Audience {
  userIds?: string[];
  /** The accounts that hold these cards. Only this reaches a sign-in by bot. */
  clientIds?: string[];
  /** All staff, or the managers and the listed staff ids. */
  staff?: "all" | string[];
}

export interface AddressedEvent {
  event: SocketEvent;
  audience: Audience;
}

export type Broadcast = AddressedEvent | { signedOutUserId: string };

const notifyAll = prepared((db) =>
  db
    .select({ sent: sql`pg_notify(${channel}, payload)` })
    .from(sql`unnest(${arg("payloads")}::text[]) as payload`),
);

/** Tells every server process. Inside a transaction, PostgreSQL holds it back until the commit. */
export async function broadcast(db: Db, messages: Broadcast[]): Promise<void> {
  if (messages.length === 0) return;
  await notifyAll(db).execute({ payloads: messages.map((message) => JSON.stringify(message)) });
}
