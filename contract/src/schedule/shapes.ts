import { z } from "zod";
import { capacity, day, durationMin, id, instant, longText, wallTime, weekday } from "../values";
import { repeatRules } from "./repeatDays";

export const sessionStatuses = ["scheduled", "cancelled"] as const;

export const session = z.object({
  id,
  serviceId: id,
  trainerId: id,
  start: instant,
  date: day,
  durationMin: z.int(),
  capacity: z.int(),
  freePlaces: z.int(),
  status: z.enum(sessionStatuses),
  seriesId: id.nullable(),
  /** Made by booking a free time: only its client and staff see it. */
  isAppointment: z.boolean(),
});
export type Session = z.infer<typeof session>;

/** It carries its names, so that it reads whole offline, and after a removal or an archiving. */
export const listedSession = session.extend({
  serviceName: z.string(),
  colour: z.int(),
  trainerName: z.string(),
  /** An appointment's client. Staff only. */
  clientName: z.string().nullable(),
  /** Its trainer has left or has time off. Staff only. */
  needsCover: z.boolean(),
});
export type ListedSession = z.infer<typeof listedSession>;

const repeat = z
  .object({ rule: z.enum(repeatRules), weekdays: z.array(weekday).max(7).optional(), until: day })
  .refine(({ rule, weekdays }) => rule !== "weekdays" || Boolean(weekdays?.length), {
    path: ["weekdays"],
    error: "Choose at least one weekday",
  });

export const sessionFields = z.object({
  serviceId: id,
  trainerId: id,
  date: day,
  time: wallTime,
  durationMin,
  capacity,
});
export type SessionFields = z.infer<typeof sessionFields>;

/** Leaves out the dates of a series that clash, where they would otherwise refuse the whole. */
export const skipClashes = z.boolean().optional();
/** A manager's note goes to the people concerned, and a trainer's to the managers. */
const note = longText.optional();

export const newSession = sessionFields.extend({ repeat: repeat.optional(), skipClashes, note });
export type NewSession = z.infer<typeof newSession>;

export const scope = z.enum(["one", "following"], "Choose one or following");
export type Scope = z.infer<typeof scope>;

export const sessionUpdate = sessionFields.partial().extend({
  scope: scope.default("one"),
  /** `cancelled` cancels, and the session's other fields then stay as they are. */
  status: z.enum(sessionStatuses).optional(),
  skipClashes,
  note,
});
export type SessionUpdate = z.infer<typeof sessionUpdate>;

export const personToCall = z.object({ id, name: z.string(), phone: z.string().nullable() });

/** Whom a change to the schedule touches. A preview and the change itself answer alike. */
export const changeEffect = z.object({
  sessions: z.array(z.object({ id, serviceName: z.string(), start: instant })),
  bookings: z.int(),
  /** The cards that are booked or waiting. */
  people: z.array(z.object({ id, name: z.string() })),
  callList: z.array(personToCall),
});
export type ChangeEffect = z.infer<typeof changeEffect>;
