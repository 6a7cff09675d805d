import { z } from "zod";
import { managers, route, staffRoles } from "../route";
import { done, listOf, month } from "../values";
import { monthPay, newPayEntry, newPayout, newRate, payEntry, payout, payRate, payStatement } from "./shapes";

const payTopics = ["payroll", "bookings", "schedule", "passes", "staff"] as const;

export const payrollRoutes = {
  listPayroll: route({
    method: "GET",
    path: "/studios/:studioId/payroll",
    summary: "A month's pay for the team, and for former staff who have any; for a trainer, their own",
    access: staffRoles,
    input: z.object({ month }),
    output: listOf(monthPay),
    topics: payTopics,
  }),
  getPayStatement: route({
    method: "GET",
    path: "/studios/:studioId/staff/:staffId/pay",
    summary: "One person's month with its lines; a trainer gets only their own",
    access: staffRoles,
    input: z.object({ month }),
    output: payStatement,
    topics: payTopics,
  }),
  addRate: route({
    method: "POST",
    path: "/studios/:studioId/staff/:staffId/rates",
    summary: "Set a rate from a day on, in place of one that starts on the same day",
    access: managers,
    input: newRate,
    output: payRate,
    status: 201,
    topics: ["payroll"],
  }),
  removeRate: route({
    method: "DELETE",
    path: "/studios/:studioId/rates/:rateId",
    summary: "Remove a mistaken rate",
    access: managers,
    output: done,
    topics: ["payroll"],
  }),
  addPayEntry: route({
    method: "POST",
    path: "/studios/:studioId/staff/:staffId/pay-entries",
    summary: "Enter desk hours, a bonus or a deduction",
    access: managers,
    input: newPayEntry,
    output: payEntry,
    status: 201,
    topics: ["payroll"],
  }),
  removePayEntry: route({
    method: "DELETE",
    path: "/studios/:studioId/pay-entries/:entryId",
    summary: "Remove mistaken desk hours, a bonus or a deduction",
    access: managers,
    output: done,
    topics: ["payroll"],
  }),
  addPayout: route({
    method: "POST",
    path: "/studios/:studioId/payouts",
    summary: "Record a payout, up to the month's balance",
    access: managers,
    input: newPayout,
    output: payout,
    status: 201,
    topics: ["payroll"],
  }),
  undoPayout: route({
    method: "DELETE",
    path: "/studios/:studioId/payouts/:payoutId",
    summary: "Undo a mistaken payout, which stays on the statement as undone",
    access: managers,
    output: payout,
    topics: ["payroll"],
  }),
};
