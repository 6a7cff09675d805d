import { z } from "zod";
import { limits } from "../limits";
import { amount, day, id, instant, month, text } from "../values";

export const rateTypes = ["session", "hour", "percent"] as const;

export const payEntryKinds = ["desk", "bonus", "deduction"] as const;

const positiveAmount = amount.min(1, "Enter an amount above zero");
const percentProblem = "Enter a percentage from 0 to 100";
const percent = z.number(percentProblem).min(0, percentProblem).max(100, percentProblem);
const hoursProblem = "Enter up to 24 hours, like 2 or 1.5";

/** `rate` is minor units for each session or hour, or a percentage: 40 is 40%. */
export const newRate = z.discriminatedUnion(
  "rateType",
  [
    z.object({ rateType: z.enum(["session", "hour"]), rate: amount, from: day }),
    z.object({
      rateType: z.literal("percent"),
      rate: percent.multipleOf(0.01, "Use at most two decimals"),
      from: day,
    }),
  ],
  "Choose session, hour or percent",
);
export type NewRate = z.infer<typeof newRate>;

export const payRate = z.object({ id, rateType: z.enum(rateTypes), rate: z.number(), from: day });
export type PayRate = z.infer<typeof payRate>;

const newDeskHours = z.object({
  kind: z.literal("desk"),
  date: day,
  minutes: z
    .int(hoursProblem)
    .min(1, hoursProblem)
    .max(24 * 60, hoursProblem),
});

const newAdjustment = z.object({
  kind: z.enum(["bonus", "deduction"]),
  date: day,
  amount: positiveAmount,
  reason: text(limits.nameLength).min(1, "Give a reason"),
});

export const newPayEntry = z.discriminatedUnion(
  "kind",
  [newDeskHours, newAdjustment],
  "Choose desk, bonus or deduction",
);
export type NewPayEntry = z.infer<typeof newPayEntry>;

export const payEntry = z.object({
  id,
  kind: z.enum(payEntryKinds),
  date: day,
  minutes: z.int(),
  /** Positive for a deduction too. */
  amount: z.int(),
  reason: z.string(),
});
export type PayEntry = z.infer<typeof payEntry>;

export const newPayout = z.object({ staffId: id, month, amount: positiveAmount });
export type NewPayout = z.infer<typeof newPayout>;

export const payout = newPayout.extend({ id, at: instant, undoneAt: instant.nullable() });
export type Payout = z.infer<typeof payout>;

export const monthPay = z.object({
  staffId: id,
  name: z.string(),
  isRemoved: z.boolean(),
  /** The one in force at the month's end. */
  rate: payRate.nullable(),
  /** Days with counted work. */
  shifts: z.int(),
  sessions: z.int(),
  /** Counted sessions and desk hours. */
  minutes: z.int(),
  earned: z.int(),
  /** Bonuses less deductions. */
  adjustments: z.int(),
  total: z.int(),
  /** What was overpaid by the end of the month before. */
  carried: z.int(),
  paid: z.int(),
  /** `total` less `carried` and `paid`. If negative, it is carried into the next month. */
  balance: z.int(),
});
export type MonthPay = z.infer<typeof monthPay>;

/** What attended visits are worth, unrounded. Zero for someone who has no percentage rate. */
const visitValue = z.number();

/** A month's work under one rate, or before the first. */
const rateLine = z.object({
  rate: payRate.nullable(),
  sessions: z.int(),
  minutes: z.int(),
  visitValue,
  amount: z.int(),
});
export type RateLine = z.infer<typeof rateLine>;

const workedSession = z.object({
  id,
  date: day,
  start: instant,
  serviceName: z.string(),
  durationMin: z.int(),
  /** Zero for a past session that is still to be marked, and does not count yet. */
  attended: z.int(),
  visitValue,
});
export type WorkedSession = z.infer<typeof workedSession>;

export const payStatement = monthPay.extend({
  month,
  lines: z.array(rateLine),
  worked: z.array(workedSession),
  entries: z.array(payEntry),
  payouts: z.array(payout),
  /** All of the person's rates, the earliest first. */
  rates: z.array(payRate),
});
export type PayStatement = z.infer<typeof payStatement>;
