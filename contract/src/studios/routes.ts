import { z } from "zod";
import { limits } from "../limits";
import { managers, roles, route } from "../route";
import { isTimeZone } from "../time";
import { id, instant, listOf, name, text, wholeNumber } from "../values";
import { fields } from "../vocabulary";

export const studio = z.object({
  id,
  name: z.string(),
  field: z.enum(fields),
  timeZone: z.string(),
  slug: z.string(),
  currency: z.string(),
  country: z.string(),
  cancelHours: z.int(),
  autoConfirm: z.boolean(),
  onlinePayment: z.boolean(),
  createdAt: instant,
  websiteUrl: z.string(),
});
export type Studio = z.infer<typeof studio>;

/** What a row in a list across studios needs in order to be worded, dated and priced. */
export const studioBrief = studio.pick({
  id: true,
  name: true,
  field: true,
  timeZone: true,
  currency: true,
  cancelHours: true,
});
export type StudioBrief = z.infer<typeof studioBrief>;

export const slugLength = 60;
const slug = text(slugLength)
  .toLowerCase()
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, "Use Latin letters, digits and single hyphens");

const identity = z.object({
  name,
  field: z.enum(fields, "Choose sport, beauty or education"),
  timeZone: text(64).refine(isTimeZone, "Choose a time zone like Europe/Berlin"),
  slug,
  currency: text(3)
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, "Enter a currency code like EUR"),
  country: text(2)
    .toUpperCase()
    .regex(/^[A-Z]{2}$/, "Enter a country code like DE"),
});

export const newStudio = identity.partial({ currency: true, country: true });
export type NewStudio = z.infer<typeof newStudio>;

export const studioChanges = identity
  .extend({ cancelHours: wholeNumber(0, 720), autoConfirm: z.boolean(), onlinePayment: z.boolean() })
  .partial();
export type StudioChanges = z.infer<typeof studioChanges>;

export const studiosRoutes = {
  registerStudio: route({
    method: "POST",
    path: "/studios",
    summary: "Register a studio, with the caller as its owner",
    access: "account",
    input: newStudio,
    output: studio,
    status: 201,
    topics: ["me"],
  }),
  checkSlug: route({
    method: "POST",
    path: "/studios/slug-check",
    summary: "Whether a website address is free, and the nearest one that is",
    access: "account",
    input: z.object({ wanted: text(limits.nameLength) }),
    output: z.object({ available: z.boolean(), suggestion: z.string() }),
    topics: [],
  }),
  findStudios: route({
    method: "POST",
    path: "/studios/search",
    summary: "Find studios by name or website address",
    access: "signedIn",
    input: z.object({ query: text(limits.nameLength) }),
    output: listOf(studio),
    topics: [],
  }),
  getStudio: route({
    method: "GET",
    path: "/studios/:studioId",
    summary: "A studio",
    access: roles,
    output: studio,
    topics: ["studio"],
  }),
  updateStudio: route({
    method: "PATCH",
    path: "/studios/:studioId",
    summary: "Change the studio's settings",
    access: managers,
    input: studioChanges,
    output: studio,
    topics: ["studio", "schedule", "bookings", "passes", "money", "payroll"],
  }),
};
