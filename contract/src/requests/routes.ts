import { z } from "zod";
import { newTimeOff } from "../availability/routes";
import { route, staffRoles } from "../route";
import { skipClashes } from "../schedule/shapes";
import { listOf, longText, paging } from "../values";
import { changeRequest, requested } from "./shapes";

const requestFilter = z.object({ status: z.enum(["pending", "decided"]).default("pending"), ...paging });
export type RequestFilter = z.infer<typeof requestFilter>;

export const decision = z.object({
  status: z.enum(["approved", "rejected", "withdrawn"], "Choose approved, rejected or withdrawn"),
  reply: longText.optional(),
  skipClashes,
});
export type Decision = z.infer<typeof decision>;

/** What an approval leaves for the manager to do. */
const followUp = z.object({ sessionsToCover: z.int(), peopleToCall: z.int() });
export type FollowUp = z.infer<typeof followUp>;

export const requestsRoutes = {
  listRequests: route({
    method: "GET",
    path: "/studios/:studioId/requests",
    summary: "Change requests, newest first; a trainer gets only their own",
    access: staffRoles,
    input: requestFilter,
    output: listOf(changeRequest),
    topics: ["requests", "schedule", "bookings"],
  }),
  countRequests: route({
    method: "GET",
    path: "/studios/:studioId/requests/count",
    summary: "How many requests are pending",
    access: staffRoles,
    output: z.object({ pending: z.int() }),
    topics: ["requests"],
  }),
  requestTimeOff: route({
    method: "POST",
    path: "/studios/:studioId/requests/time-off",
    summary: "Ask for time off",
    access: ["trainer"],
    input: newTimeOff,
    output: requested,
    status: 202,
    topics: ["requests"],
  }),
  decideRequest: route({
    method: "PATCH",
    path: "/studios/:studioId/requests/:requestId",
    summary: "A manager approves or rejects a request, or its trainer withdraws it",
    access: staffRoles,
    input: decision,
    output: changeRequest.extend(followUp.shape),
    topics: ["requests", "schedule", "bookings", "passes", "money", "payroll", "staff"],
  }),
};
