import { z } from "zod";
import { limits } from "../limits";
import { managers, route, staffRoles } from "../route";
import { listedSession } from "../schedule/shapes";
import { day, listOf, paging } from "../values";
import { changeFilter, loggedChange } from "./changes";
import { waiting, waitingKind, waitingLine } from "./waiting";

const sessionOfToday = listedSession.extend({ unmarked: z.int() });
export type SessionOfToday = z.infer<typeof sessionOfToday>;

const setupProgress = z.object({
  /** A one-to-one service can be booked with nothing on the schedule. */
  takesAppointments: z.boolean(),
  hasOwnServices: z.boolean(),
  hasSessions: z.boolean(),
  hasBookings: z.boolean(),
  hasClients: z.boolean(),
  hasPassTypes: z.boolean(),
});
export type SetupProgress = z.infer<typeof setupProgress>;

const studioDay = waiting.extend({
  date: day,
  sessions: z.array(sessionOfToday),
  pendingRequests: z.int(),
  uncoveredSessions: z.int(),
  peopleToCall: z.int(),
  /** For the managers of a new studio. */
  setup: setupProgress.nullable(),
});
export type StudioDay = z.infer<typeof studioDay>;

const waitingTopics = ["schedule", "bookings", "clients", "passes", "money"] as const;

export const todayRoutes = {
  getToday: route({
    method: "GET",
    path: "/studios/:studioId/today",
    summary: "Today's sessions, and the first lines of what is waiting",
    access: staffRoles,
    output: studioDay,
    topics: [...waitingTopics, "requests", "staff", "services"],
  }),
  listWaiting: route({
    method: "GET",
    path: "/studios/:studioId/waiting",
    summary: "The lines of one kind of what is waiting",
    access: staffRoles,
    input: z.object({ kind: waitingKind, ...paging, limit: paging.limit.default(limits.pageRows) }),
    output: listOf(waitingLine),
    topics: waitingTopics,
  }),
  listChanges: route({
    method: "GET",
    path: "/studios/:studioId/changes",
    summary: "Who changed what, newest first",
    access: managers,
    input: changeFilter,
    output: listOf(loggedChange),
    topics: [...waitingTopics, "payroll"],
  }),
};
