import { z } from "zod";
import { weekday } from "../values";
import { endMinuteOfDay, wallRange } from "./wallRange";

export const breaksPerDay = 6;

export const workingDay = wallRange
  .safeExtend({
    weekday,
    breaks: z.array(wallRange).max(breaksPerDay, `Use at most ${breaksPerDay} breaks a day`).default([]),
  })
  .superRefine(({ from, to, breaks }, problems) => {
    breaks.forEach((pause, position) => {
      if (pause.from >= from && endMinuteOfDay(pause.to) <= endMinuteOfDay(to)) return;
      problems.addIssue({
        code: "custom",
        path: ["breaks", position, pause.from < from ? "from" : "to"],
        message: "Keep the break within the working hours",
      });
    });
  });
export type WorkingDay = z.infer<typeof workingDay>;

/** A weekday that is missing is a day off. */
export const workingWeek = z
  .array(workingDay)
  .max(7)
  .refine((days) => new Set(days.map((day) => day.weekday)).size === days.length, "Give each weekday once");

export const usualHours = { from: "08:00", to: "22:00", breaks: [] };

/** Everyone's week until a manager edits it. */
export const usualWeek: WorkingDay[] = [1, 2, 3, 4, 5, 6, 7].map((day) => ({ weekday: day, ...usualHours }));
