import { z } from "zod";
import { studioBrief } from "../studios/routes";
import { amount, day, id, instant, name, wholeNumber } from "../values";

export const mostVisits = 1000;
export const mostDays = 3660;

export const passTerms = z.object({
  name,
  /** Null means unlimited. */
  visits: wholeNumber(1, mostVisits).nullable(),
  validDays: wholeNumber(1, mostDays),
  price: amount,
  /** Empty means every service. */
  serviceIds: z.array(id).max(500),
});
export type PassTerms = z.infer<typeof passTerms>;

export const passType = passTerms.extend({ id, archived: z.boolean() });
export type PassType = z.infer<typeof passType>;

const passStatuses = ["active", "frozen", "expired", "used"] as const;
export type PassStatus = (typeof passStatuses)[number];

export const pass = z.object({
  id,
  clientId: id,
  /** Null for an imported pass. */
  typeId: id.nullable(),
  name: z.string(),
  visits: z.int().nullable(),
  visitsLeft: z.int().nullable(),
  serviceIds: z.array(id),
  startsOn: day,
  expiresAt: day,
  status: z.enum(passStatuses),
  /** The freeze that is running, or else the next one. */
  frozenFrom: day.nullable(),
  frozenTo: day.nullable(),
  shared: z.boolean(),
  /** A refunded pass counts as used. */
  refunded: z.boolean(),
  due: z.int(),
});
export type Pass = z.infer<typeof pass>;

export const ledgerKinds = [
  "sold",
  "imported",
  "visit",
  "returned",
  "adjusted",
  "frozen",
  "unfrozen",
  "extended",
  "closure",
  "shared",
  "unshared",
  "refunded",
  "restored",
] as const;
export type LedgerKind = (typeof ledgerKinds)[number];

const ledgerLine = z.object({
  id,
  kind: z.enum(ledgerKinds),
  visits: z.int(),
  days: z.int(),
  note: z.string(),
  at: instant,
  /** `usedBy` names the relative who came on a shared pass. */
  visit: z.object({ serviceName: z.string(), start: instant, usedBy: z.string().nullable() }).nullable(),
});
export type LedgerLine = z.infer<typeof ledgerLine>;

const passFreeze = z.object({ id, from: day, to: day });
export type PassFreeze = z.infer<typeof passFreeze>;

export const heldPass = pass.extend({ clientName: z.string(), studio: studioBrief });
export type HeldPass = z.infer<typeof heldPass>;

export const passDetail = heldPass.extend({
  price: z.int(),
  paid: z.int(),
  /** Visits that staff took for bookings that are not marked yet. A refund takes them off those bookings. */
  visitsAhead: z.int(),
  serviceNames: z.array(z.string()),
  /** Whether the account that holds the card holds others too. */
  hasFamily: z.boolean(),
  freezes: z.array(passFreeze),
  /** Days on which the studio was closed, and which the pass has been given back. */
  closedDays: z.array(day),
  /** The closures that hold those days, in the order in which they were made. */
  closures: z.array(z.object({ from: day, to: day })),
  /** Newest first. */
  ledger: z.array(ledgerLine),
});
export type PassDetail = z.infer<typeof passDetail>;

export const passChoice = pass.pick({ id: true, name: true, visitsLeft: true, expiresAt: true });
export type PassChoice = z.infer<typeof passChoice>;
