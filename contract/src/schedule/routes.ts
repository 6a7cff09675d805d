import { z } from "zod";
import { requested } from "../requests/shapes";
import { managers, roles, route, staffRoles } from "../route";
import { day, done, id, listOf, paging, scheduleRange } from "../values";
import {
  changeEffect,
  listedSession,
  newSession,
  personToCall,
  scope,
  session,
  sessionUpdate,
} from "./shapes";

export { session, type ListedSession, type Session } from "./shapes";

const createdSessions = z.object({
  items: z.array(session),
  capped: z.boolean(),
  /** Days left out because the studio is closed, or because they clash. */
  skipped: z.array(day),
});
export type CreatedSessions = z.infer<typeof createdSessions>;

const updatedSessions = z.object({ items: z.array(session), callList: z.array(personToCall) });
export type UpdatedSessions = z.infer<typeof updatedSessions>;

const call = z.object({ ...personToCall.shape, news: z.array(z.string()) });
export type Call = z.infer<typeof call>;

export const scheduleRoutes = {
  listSessions: route({
    method: "GET",
    path: "/studios/:studioId/sessions",
    summary: "The sessions of a range of days",
    access: roles,
    input: scheduleRange.safeExtend({ trainerId: id.optional(), serviceId: id.optional() }),
    output: listOf(listedSession),
    topics: ["schedule", "bookings", "staff", "clients"],
  }),
  createSessions: route({
    method: "POST",
    path: "/studios/:studioId/sessions",
    summary: "Schedule a session or a series; a trainer gets 202 and a request",
    access: staffRoles,
    input: newSession,
    output: z.union([createdSessions, requested]),
    status: 201,
    topics: ["schedule", "requests"],
  }),
  updateSessions: route({
    method: "PATCH",
    path: "/studios/:studioId/sessions/:sessionId",
    summary: "Edit or cancel a session, or it and those following; a trainer gets 202 and a request",
    access: staffRoles,
    input: sessionUpdate,
    output: z.union([updatedSessions, requested]),
    topics: ["schedule", "bookings", "passes", "money", "payroll", "requests"],
  }),
  previewCancellation: route({
    method: "GET",
    path: "/studios/:studioId/sessions/:sessionId/cancellation",
    summary: "What cancelling would do",
    access: staffRoles,
    input: z.object({ scope: scope.default("one") }),
    output: changeEffect,
    topics: ["schedule", "bookings"],
  }),
  listCalls: route({
    method: "GET",
    path: "/studios/:studioId/calls",
    summary: "People whom no message could tell of a change, with what to tell them",
    access: managers,
    input: z.object(paging),
    output: listOf(call),
    topics: ["schedule", "clients"],
  }),
  finishCall: route({
    method: "DELETE",
    path: "/studios/:studioId/calls/:clientId",
    summary: "Take a person off the call list",
    access: managers,
    output: done,
    topics: ["schedule"],
  }),
};
