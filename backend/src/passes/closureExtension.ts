import { groupBy } from "@studiolo/contract/groupBy";
import type { PassDetail } from "@studiolo/contract/passes/shapes";
import { holdsDay } from "@studiolo/contract/passes/terms";
import { addDays, eachDay, type Day, type DayRange } from "@studiolo/contract/time";
import { countText, rangeText } from "@studiolo/contract/wording";
import { sql } from "drizzle-orm";
import { type Change, logChanges } from "../db/logChanges";
import { arg, preparedSql } from "../db/prepared";
import { isOneOf, selectList } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import type { StudioTx } from "../db/studioTransaction";
import { bookings } from "../db/tables/bookings";
import { clients } from "../db/tables/clients";
import { passes } from "../db/tables/passes";
import { refreshHolders } from "../money/refreshHolders";
import { type CardOfPerson, cardOfPerson } from "../notices/cardOfPerson";
import type { Actor } from "../platform/actor";
import { passLogText } from "./changePass";
import { visitsAhead } from "./coverSql";
import { writeClosureLines } from "./ledger";
import { freezesJson, hasVisits } from "./passColumns";

export interface PassExtension {
  passId: string;
  name: string;
  card: CardOfPerson & { hasAccount: boolean };
  /** The closed days within its validity that it has not had yet. */
  closedDays: Day[];
  /** How many of those are not frozen. */
  days: number;
  /** The expiry afterwards. */
  expiresAt: Day;
}

export interface Closing extends DayRange {
  /** The closures that it overlaps, and that have extended passes already. */
  earlier: DayRange[];
  /** The sessions that it cancels. */
  closed: { id: string }[];
}

type AffectedPass = PassExtension["card"] &
  Pick<PassDetail, "id" | "startsOn" | "expiresAt" | "closedDays" | "freezes"> & { passName: string };

const getsVisitBack = sql`${passes.id} = any(array(
  select ${bookings.passId} from ${bookings}
  where ${isOneOf(bookings.sessionId, arg("sessionIds"))} and ${bookings.passId} is not null))`;

const { id, name: passName, startsOn, expiresAt } = passes;

// Years of holidays add up, and matter only where this closure meets one of them.
const closedDays = sql`case
  when ${arg("meetsEarlier")} or daterange(${arg("from")}, ${arg("to")}, '[]') @> any(${passes.closedDays})
  then to_json(${passes.closedDays}) else '[]' end`;

const affectedPasses = preparedSql<AffectedPass>(sql`
  select ${selectList({ id, passName, startsOn, expiresAt, closedDays, freezes: freezesJson })},
    ${cardOfPerson}, ${clients.userId} is not null as "hasAccount"
  from ${passes} join ${clients} on ${clients.id} = ${passes.clientId}
  where ${passes.studioId} = ${arg("studioId")} and not ${passes.refunded}
    and (${hasVisits} or ${visitsAhead} > 0 or ${getsVisitBack})
    and ${passes.expiresAt} >= ${arg("from")} and ${passes.startsOn} <= ${arg("to")}
  order by ${clients.searchKey}, ${clients.id}, ${passes.seq}`);

function extensionOf(pass: AffectedPass, closure: Day[], earlier: DayRange[]): PassExtension {
  const validity = { from: pass.startsOn, to: pass.expiresAt };
  // Such a closure may have moved the expiry onto more of its own days, which must not count in their turn.
  const settled = earlier.filter((range) => pass.closedDays.some((day) => holdsDay(range, day)));
  const isSettled = (day: Day): boolean =>
    pass.closedDays.includes(day) || settled.some((range) => holdsDay(range, day));
  const closedDays = closure.filter((day) => holdsDay(validity, day) && !isSettled(day));
  const days = closedDays.filter((day) => !pass.freezes.some((freeze) => holdsDay(freeze, day))).length;
  const expiresAt = addDays(pass.expiresAt, days);
  return { passId: pass.id, name: pass.passName, card: pass, closedDays, days, expiresAt };
}

/** Each pass gains the closed days within its validity: each day once, and frozen days aside. By holder's name. */
export async function planExtensions(
  { db, studio }: StudioContext,
  { from, to, earlier, closed }: Closing,
): Promise<PassExtension[]> {
  const closure = eachDay({ from, to });
  const sessionIds = closed.map((session) => session.id);
  const meetsEarlier = earlier.length > 0;
  const affected = await affectedPasses(db, { studioId: studio.id, from, to, sessionIds, meetsEarlier });
  return affected
    .map((pass) => extensionOf(pass, closure, earlier))
    .filter(({ closedDays }) => closedDays.length > 0);
}

export const gaining = (planned: PassExtension[]): PassExtension[] => planned.filter(({ days }) => days > 0);

/** The caller tells the holders, in its one notice of the closure. */
export function extendForClosure(
  tx: StudioTx,
  actor: Actor,
  closure: DayRange & { id: string },
  planned: PassExtension[],
): void {
  const sameGain = groupBy(planned, ({ days, closedDays }) => `${days} ${closedDays.join()}`);
  const lines = [...sameGain.values()].map((group) => {
    const [{ days, closedDays }] = group;
    return { passIds: group.map(({ passId }) => passId), days, closedDays, note: rangeText(closure) };
  });
  writeClosureLines(tx, lines);

  const extended = gaining(planned);
  const sameNews = groupBy(extended, (pass) =>
    passLogText(`extended by ${countText(pass.days, "closed day")}`, pass),
  );
  const changes = [...sameNews].map(([summary, group]): Change => {
    return { about: "pass", aboutId: closure.id, clientIds: group.map(({ card }) => card.clientId), summary };
  });
  logChanges(tx, actor, changes);
  const cardIds = extended.map(({ card }) => card.clientId);
  refreshHolders(tx, cardIds);
}
