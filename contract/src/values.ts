import { z } from "zod";
import { limits } from "./limits";
import { daysBetween } from "./time";

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const unstorable = /[\0\uD800-\uDFFF]/u;

/** Every free-text input starts here. */
export function text(maxLength: number): z.ZodString {
  return z
    .string("Fill this in")
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine((value) => !unstorable.test(value), "Remove the invisible control character");
}

export function wholeNumber(min: number, max: number): z.ZodInt {
  const error = `Enter a whole number from ${min} to ${max}`;
  return z.int(error).min(min, error).max(max, error);
}

export const id = z.uuid("Choose one").toLowerCase();
export const name = text(limits.nameLength).min(1, "Enter a name");
export const longText = text(limits.textLength);
export const phone = text(40);
export const email = text(254).toLowerCase().check(z.email("Enter an e-mail address like name@example.com"));
export const instant = z.iso.datetime();
export const wallTime = z
  .string("Enter a time")
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, "Enter a time like 18:30");
export const month = z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/, "Enter a month like 2027-03");
export const weekday = wholeNumber(1, 7);
export const durationMin = wholeNumber(limits.shortestSessionMin, limits.longestSessionMin);
export const capacity = wholeNumber(1, limits.capacity);

export const day = z.iso
  .date({ error: "Enter a real date", abort: true })
  .refine((value) => value >= "2000" && value < "2100", "Enter a date between 2000 and 2099");

/** Minor units of the studio's currency. */
export const amount = z
  .int("Enter an amount like 12.50")
  .min(0, "The amount cannot be negative")
  .max(limits.amount, "This amount is too large");

export const dayRange = z
  .object({ from: day, to: day })
  .refine(({ from, to }) => from <= to, { path: ["to"], error: "The end cannot be before the start" });

export const scheduleRange = dayRange.refine(({ from, to }) => daysBetween(from, to) < limits.rangeDays, {
  path: ["to"],
  error: `Choose at most ${limits.rangeDays} days at a time`,
});

/** Spread into the input of a paged list. `after` takes the previous page's `next`. */
export const paging = {
  after: z
    .string()
    .regex(/^\d{1,15}$/, "Send the previous page's next")
    .optional(),
  limit: z.coerce.number<number>().pipe(wholeNumber(1, limits.pageRows)).default(50),
};

/** The same, for a list whose `next` is its last row's id. */
export const pagingById = { ...paging, after: id.optional() };

export const done = z.object({});

export function listOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodOptional<z.ZodString> }> {
  return z.object({ items: z.array(item), next: z.string().optional() });
}

export interface List<Item> {
  items: Item[];
  next?: string;
}
