import type { PushService } from "@studiolo/contract/push";
import type { Instant } from "@studiolo/contract/time";
import type pg from "pg";
import type { Logger } from "pino";
import type { Db } from "../db/connection";
import type { Mailer } from "./mail";
import type { PaymentVerifier } from "./payments";
import type { Quotas } from "./quotas";
import type { MessengerRoots, Settings } from "./settings";

interface Clock {
  now(): Instant;
}

export const systemClock: Clock = { now: () => new Date().toISOString() };

/** What an entry point hands to the server. */
export interface Providers {
  settings: Settings;
  log: Logger;
  clock: Clock;
  mailer: Mailer;
  push?: Pick<PushService, "send">;
  payments?: PaymentVerifier;
  messengerRoots: MessengerRoots;
  quotas: Quotas;
  folders: { migrations: string; webApp?: string };
}

export interface Runtime extends Providers {
  pool: pg.Pool;
  /** An export holds its connection for as long as the download lasts, so exports have a few of their own. */
  exportPool: pg.Pool;
  db: Db;
}
