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

/** One line stands for all of a card's bookings in a series, and shows the first. */
const unconfirmed = personInSession.extend({ kind: z.literal("unconfirmed"), bookingIds: z.array(id) });
const unmarked = inSession.extend({
  kind: z.literal("unmarked"),
  trainerName: z.string(),
  bookings: z.int(),
});
const unpaid = person.extend({ kind: z.literal("unpaid"), amount: z.int() });
const refunds = personInSession.extend({ kind: z.literal("refunds"), bookingId: id, amount: z.int() });
const ending = person.extend({ kind: z.literal("ending"), passId: id, pass: endingPass });

export const waitingLine = z.discriminatedUnion("kind", [unconfirmed, unmarked, unpaid, refunds, ending]);

/** What staff still have to do. A trainer gets their own share of it. */
export const waiting = z.object({
  unconfirmed: queueOf(unconfirmed),
  unmarked: queueOf(unmarked),
  unpaid: queueOf(unpaid).extend({ total: z.int() }),
  refunds: queueOf(refunds),
  ending: queueOf(ending),
});
export type Waiting = z.infer<typeof waiting>;

export const waitingKind = waiting.keyof();
export type WaitingKind = keyof Waiting;
export type WaitingLine<Kind extends WaitingKind = WaitingKind> = Waiting[Kind]["items"][number];

/** How far back unmarked sessions are looked for: a month's payroll. */
export const unmarkedDays = 31;
