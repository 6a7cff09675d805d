import { workingDay } from "@studiolo/contract/availability/workingWeek";
import { weekday } from "@studiolo/contract/values";
import { z } from "zod";

export const hoursForm = workingDay.safeExtend({
  weekdays: z.array(weekday).min(1, "Choose at least one day"),
});
export type HoursValues = z.input<typeof hoursForm>;
