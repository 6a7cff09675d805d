import { z } from "zod";
import { amount, day, id, instant, text } from "../values";
import { periods } from "./periods";

export const deskMethods = ["cash", "card", "transfer"] as const;
export const paymentMethods = [...deskMethods, "online"] as const;
export type PaymentMethod = (typeof paymentMethods)[number];

export const deskMethod = z.enum(deskMethods, "Choose cash, card or transfer");
export const paymentMethod = z.enum(paymentMethods, "Choose cash, card, transfer or online");
export const positiveAmount = amount.refine((value) => value !== 0, "Enter an amount above zero");
export const reason = text(500).min(1, "Say why");

/** Where one booking stands: what pays for it, and what is still open. */
export const bill = z.object({
  paid: z.int(),
  due: z.int(),
  toRefund: z.int(),
  /** Until `used`, this is a forecast: the visit is deducted at marking. */
  cover: z
    .object({ passId: id, name: z.string(), visitsLeft: z.int().nullable(), used: z.boolean() })
    .nullable(),
});
export type Bill = z.infer<typeof bill>;

/** Something that costs money: a booking, a pass or an imported balance. `id` is that record's. */
export const balanceLine = z.object({
  kind: z.enum(["visit", "pass", "opening"]),
  id,
  title: z.string(),
  date: day,
  price: z.int(),
  /** What is due, to refund or was paid, as the list that holds the line says. */
  amount: z.int(),
});
export type BalanceLine = z.infer<typeof balanceLine>;

export const payment = z.object({
  id,
  clientId: id,
  clientName: z.string(),
  /** Negative for a refund. */
  amount: z.int(),
  method: paymentMethod,
  purpose: z.string(),
  bookingId: id.nullable(),
  passId: id.nullable(),
  at: instant,
  date: day,
  /** Null for an online purchase. */
  takenById: id.nullable(),
  takenByName: z.string().nullable(),
  refundOfId: id.nullable(),
  reason: z.string().nullable(),
  /** How much of this payment has been given back. */
  refunded: z.int(),
  voided: z.object({ at: instant, byName: z.string(), reason: z.string() }).nullable(),
});
export type Payment = z.infer<typeof payment>;

export const paymentDetail = payment.extend({ lines: z.array(balanceLine), refunds: z.array(payment) });
export type PaymentDetail = z.infer<typeof paymentDetail>;

export const revenue = z.object({
  date: day,
  period: z.enum(periods),
  day: z.int(),
  week: z.int(),
  month: z.int(),
  previous: z.object({ day: z.int(), week: z.int(), month: z.int() }),
  /** The days with takings, from the start of the previous month. */
  days: z.array(z.object({ date: day, amount: z.int() })),
  /** This and `byStaff` divide the `period` around `date`. */
  byMethod: z.array(z.object({ method: paymentMethod, amount: z.int() })),
  byStaff: z.array(z.object({ staffId: id, name: z.string(), amount: z.int() })),
  recent: z.array(payment),
});
export type Revenue = z.infer<typeof revenue>;

export const debtor = z.object({ id, name: z.string(), phone: z.string().nullable(), debt: z.int() });
export type Debtor = z.infer<typeof debtor>;

export function totalOf(lines: readonly { amount: number }[]): number {
  return lines.reduce((total, line) => total + line.amount, 0);
}
