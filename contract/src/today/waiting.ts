import { z } from "zod";
import { endingPass } from "../clients/search";
import { id, instant } from "../values";

const person = z.object({ clientId: id, name: z.string() });
const inSession = z.object({ sessionId: id, serviceName: z.string(), start: instant });
const personInSession = z.object({ ...person.shape, ...inSession.shape });

/** How many lines there are, and the first of them. */
function queueOf<Line extends z.ZodType>(
  line: Line,
): z.ZodObject<{ count: z.ZodInt; items: z.ZodArray<Line> }> {
  return z.object({ count: z.int(), items: z.array(line) });
}

/** What staff still have to do. A trainer gets their own share of it. */
export const waiting = z.object({
  /** One line stands for all of a card's bookings in a series, and shows the first. */
  unconfirmed: queueOf(personInSession.extend({ bookingIds: z.array(id) })),
  unmarked: queueOf(inSession.extend({ trainerName: z.string(), bookings: z.int() })),
  unpaid: queueOf(person.extend({ amount: z.int() })).extend({ total: z.int() }),
  refunds: queueOf(personInSession.extend({ bookingId: id, amount: z.int() })),
  ending: queueOf(person.extend({ passId: id, pass: endingPass })),
});
export type Waiting = z.infer<typeof waiting>;

export const waitingKind = waiting.keyof();
export type WaitingKind = keyof Waiting;
export type WaitingLine<Kind extends WaitingKind> = Waiting[Kind]["items"][number];

/** How far back unmarked sessions are looked for: a month's payroll. */
export const unmarkedDays = 31;
