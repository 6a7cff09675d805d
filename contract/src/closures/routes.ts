import { z } from "zod";
import { limits } from "../limits";
import { managers, roles, route } from "../route";
import { changeEffect, listedSession } from "../schedule/shapes";
import { daysBetween } from "../time";
import { day, dayRange, id, listOf, longText } from "../values";

const longestClosureDays = 366;

const closedRange = dayRange.refine(({ from, to }) => daysBetween(from, to) < longestClosureDays, {
  path: ["to"],
  error: `Close for at most ${longestClosureDays} days at a time`,
});

export const newClosure = closedRange.safeExtend({
  extendPasses: z.boolean("Choose whether to extend passes"),
  /** Clients read it in their message and on the website. */
  note: longText.optional(),
});
export type NewClosure = z.infer<typeof newClosure>;

const closure = z.object({ id, from: day, to: day, note: z.string(), extendPasses: z.boolean() });
export type Closure = z.infer<typeof closure>;

const extendedPass = z.object({
  id,
  name: z.string(),
  clientName: z.string(),
  days: z.int(),
  expiresAt: day,
});

const closureEffect = changeEffect.extend({ passes: z.array(extendedPass) });
export type ClosureEffect = z.infer<typeof closureEffect>;

const substitute = z.object({
  id,
  /** Why they are a second choice, though free. */
  caveat: z.enum(["off_hours", "other_services"]).nullable(),
});
export type Substitute = z.infer<typeof substitute>;

const sessionToCover = listedSession.extend({ substitutes: z.array(substitute) });
export type SessionToCover = z.infer<typeof sessionToCover>;

const coverFilter = z
  .object({
    staffId: id.optional(),
    from: day.optional(),
    to: day.optional(),
    /** `all` is for an absence that is not on record yet. */
    sessions: z.enum(["uncovered", "all"]).default("uncovered"),
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ["to"],
    error: "The end cannot be before the start",
  });
export type CoverFilter = z.infer<typeof coverFilter>;

export const absence = dayRange.safeExtend({ staffId: id });
export type Absence = z.infer<typeof absence>;

export const coverPlan = z.object({
  /** A session with no substitute is cancelled. */
  choices: z
    .array(z.object({ sessionId: id, substituteId: id.nullable() }))
    .max(limits.pageRows, `Arrange at most ${limits.pageRows} at a time`)
    .refine(
      (choices) => new Set(choices.map(({ sessionId }) => sessionId)).size === choices.length,
      "Give each session one choice",
    ),
  /** Also records these days as time off. */
  absence: absence.optional(),
});
export type CoverPlan = z.infer<typeof coverPlan>;

export const closuresRoutes = {
  listClosures: route({
    method: "GET",
    path: "/studios/:studioId/closures",
    summary: "The latest closures, in the order of their days",
    access: roles,
    output: listOf(closure),
    topics: ["schedule"],
  }),
  previewClosure: route({
    method: "GET",
    path: "/studios/:studioId/closures/preview",
    summary: "What closing would cancel, and which passes it could extend",
    access: managers,
    input: closedRange,
    output: closureEffect,
    topics: ["schedule", "bookings", "passes"],
  }),
  closeStudio: route({
    method: "POST",
    path: "/studios/:studioId/closures",
    summary: "Close for a range of days: cancel, extend passes and tell everyone",
    access: managers,
    input: newClosure,
    output: closure.extend(closureEffect.shape),
    status: 201,
    topics: ["schedule", "bookings", "passes", "money", "payroll"],
  }),
  reopenStudio: route({
    method: "DELETE",
    path: "/studios/:studioId/closures/:closureId",
    summary: "Open a closure's remaining days again, and put their sessions back without bookings",
    access: managers,
    output: z.object({ restored: z.int() }),
    topics: ["schedule"],
  }),
  listCover: route({
    method: "GET",
    path: "/studios/:studioId/cover",
    summary: "The coming sessions that need cover, each with its free substitutes",
    access: managers,
    input: coverFilter,
    output: listOf(sessionToCover),
    topics: ["schedule", "staff", "bookings"],
  }),
  previewCover: route({
    method: "POST",
    path: "/studios/:studioId/cover/preview",
    summary: "Whom a cover plan would touch",
    access: managers,
    input: coverPlan,
    output: changeEffect,
    topics: ["schedule", "bookings"],
  }),
  arrangeCover: route({
    method: "POST",
    path: "/studios/:studioId/cover",
    summary: "Hand sessions to substitutes or cancel them, all or nothing",
    access: managers,
    input: coverPlan,
    output: changeEffect,
    topics: ["schedule", "bookings", "passes", "money", "payroll", "staff"],
  }),
};
