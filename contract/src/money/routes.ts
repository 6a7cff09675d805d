import { z } from "zod";
import { managers, route, staffRoles } from "../route";
import { day, done, id, listOf, paging, pagingById } from "../values";
import { periods } from "./periods";
import {
  balanceLine,
  debtor,
  deskMethod,
  payment,
  paymentDetail,
  paymentMethod,
  positiveAmount,
  reason,
  revenue,
} from "./shapes";

/** With neither id, the client's whole debt. */
const dueTarget = z.object({ bookingId: id.optional(), passId: id.optional() });
export type DueTarget = z.infer<typeof dueTarget> & { clientId: string };

export const tender = z.object({ amount: positiveAmount, method: deskMethod });
export type Tender = z.infer<typeof tender>;

/** Without a method, money goes back the way it came. */
export const refundRequest = z.object({ amount: positiveAmount, reason, method: paymentMethod.optional() });
export type RefundRequest = z.infer<typeof refundRequest>;

const paymentFilter = z.object({ from: day, to: day, method: paymentMethod, takenById: id, clientId: id });
export type PaymentFilter = Partial<z.infer<typeof paymentFilter>>;

/** Dues show on bookings and passes too. */
export const moneyTopics = ["money", "bookings", "passes"] as const;

export const moneyRoutes = {
  getDues: route({
    method: "GET",
    path: "/studios/:studioId/clients/:clientId/dues",
    summary: "What can be paid on a booking, a pass or a client's whole debt, oldest first",
    access: staffRoles,
    input: dueTarget,
    output: z.object({ clientName: z.string(), lines: z.array(balanceLine) }),
    topics: moneyTopics,
  }),
  takePayment: route({
    method: "POST",
    path: "/studios/:studioId/payments",
    summary: "Take a payment for a booking, a pass, or the oldest debt",
    access: staffRoles,
    input: z.object({ clientId: id, ...tender.shape, ...dueTarget.shape }),
    output: payment,
    status: 201,
    topics: moneyTopics,
  }),
  listPayments: route({
    method: "GET",
    path: "/studios/:studioId/payments",
    summary: "Payments and refunds, newest first; for a trainer, those that they took",
    access: staffRoles,
    input: paymentFilter.partial().extend(pagingById),
    output: listOf(payment),
    topics: ["money", "clients"],
  }),
  getPayment: route({
    method: "GET",
    path: "/studios/:studioId/payments/:paymentId",
    summary: "A payment, with what it paid for and its refunds",
    access: staffRoles,
    output: paymentDetail,
    topics: ["money", "clients"],
  }),
  voidPayment: route({
    method: "POST",
    path: "/studios/:studioId/payments/:paymentId/void",
    summary: "Take a mistaken payment or refund out of its own day",
    access: staffRoles,
    input: z.object({ reason }),
    output: payment,
    topics: moneyTopics,
  }),
  refundPayment: route({
    method: "POST",
    path: "/studios/:studioId/payments/:paymentId/refunds",
    summary: "Give back all or part of a payment",
    access: managers,
    input: refundRequest,
    output: payment,
    status: 201,
    topics: moneyTopics,
  }),
  refundVisit: route({
    method: "POST",
    path: "/studios/:studioId/bookings/:bookingId/refunds",
    summary: "Give back what was paid for a booking, as one refund for each payment",
    access: managers,
    input: refundRequest,
    output: listOf(payment),
    status: 201,
    topics: moneyTopics,
  }),
  writeOffBalance: route({
    method: "POST",
    path: "/studios/:studioId/opening-balances/:balanceId/write-off",
    summary: "Stop asking for the unpaid part of an imported balance",
    access: managers,
    input: z.object({ reason }),
    output: done,
    topics: ["money"],
  }),
  getRevenue: route({
    method: "GET",
    path: "/studios/:studioId/revenue",
    summary: "Money in less refunds for a day, its week and its month, with the last 20 payments",
    access: managers,
    input: z.object({ date: day.optional(), period: z.enum(periods).default("day") }),
    output: revenue,
    topics: ["money", "clients"],
  }),
  listDebtors: route({
    method: "GET",
    path: "/studios/:studioId/debtors",
    summary: "Who owes the studio money, largest debt first",
    access: managers,
    input: z.object(paging),
    output: listOf(debtor).extend({ total: z.int(), count: z.int() }),
    topics: [...moneyTopics, "clients"],
  }),
};
