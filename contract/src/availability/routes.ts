import { z } from "zod";
import { managers, route, staffRoles } from "../route";
import { day, dayRange, done, id, longText, scheduleRange, wallTime } from "../values";
import { endMinuteOfDay, minuteOfDay } from "./wallRange";
import { workingWeek } from "./workingWeek";

/** One unbroken stretch. Without times it runs from the start of `from` to the end of `to`. */
export const newTimeOff = dayRange
  .safeExtend({ fromTime: wallTime.nullish(), toTime: wallTime.nullish(), note: longText.optional() })
  .refine(
    ({ from, to, fromTime, toTime }) =>
      from !== to || !fromTime || !toTime || minuteOfDay(fromTime) < endMinuteOfDay(toTime),
    { path: ["toTime"], error: "The end must be after the start" },
  );
export type NewTimeOff = z.infer<typeof newTimeOff>;

const timeOff = z.object({
  id,
  staffId: id,
  from: day,
  to: day,
  fromTime: wallTime.nullable(),
  toTime: wallTime.nullable(),
  note: z.string(),
});
export type TimeOff = z.infer<typeof timeOff>;

const timeOffWithCover = timeOff.extend({ sessionsToCover: z.int() });
export type TimeOffWithCover = z.infer<typeof timeOffWithCover>;

const workingHours = z.object({
  staffId: id,
  week: workingWeek,
  /** What has not ended before today. */
  timeOff: z.array(timeOffWithCover),
});
export type WorkingHours = z.infer<typeof workingHours>;

const freeDay = z.object({
  trainerId: id,
  date: day,
  /** A range that runs until midnight ends at "24:00". */
  free: z.array(z.object({ from: wallTime, to: z.string() })),
});
export type FreeDay = z.infer<typeof freeDay>;

const teamFreeTime = z.object({
  items: z.array(freeDay),
  closedDays: z.array(day),
  timeOff: z.array(timeOff),
});
export type TeamFreeTime = z.infer<typeof teamFreeTime>;

export const availabilityRoutes = {
  listFreeTime: route({
    method: "GET",
    path: "/studios/:studioId/free-time",
    summary: "Each person's free ranges for each day; a trainer gets only their own",
    access: staffRoles,
    input: scheduleRange.safeExtend({ trainerId: id.optional() }),
    output: teamFreeTime,
    topics: ["schedule", "bookings", "staff"],
  }),
  getWorkingHours: route({
    method: "GET",
    path: "/studios/:studioId/staff/:staffId/hours",
    summary: "A person's weekly hours, breaks and coming time off",
    access: staffRoles,
    output: workingHours,
    topics: ["schedule", "bookings"],
  }),
  setWorkingHours: route({
    method: "PUT",
    path: "/studios/:studioId/staff/:staffId/hours",
    summary: "Replace a person's weekly hours and breaks",
    access: managers,
    input: z.object({ week: workingWeek }),
    output: workingHours,
    topics: ["schedule"],
  }),
  addTimeOff: route({
    method: "POST",
    path: "/studios/:studioId/staff/:staffId/time-off",
    summary: "Enter time off, and count the sessions in it that need cover",
    access: managers,
    input: newTimeOff,
    output: timeOffWithCover,
    status: 201,
    topics: ["schedule"],
  }),
  removeTimeOff: route({
    method: "DELETE",
    path: "/studios/:studioId/time-off/:timeOffId",
    summary: "Take time off back",
    access: managers,
    output: done,
    topics: ["schedule"],
  }),
};
