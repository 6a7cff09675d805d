import type { PassDetail } from "@studiolo/contract/passes/shapes";
import { holdsDay } from "@studiolo/contract/passes/terms";
import { addDays, eachDay, type Day, type DayRange } from "@studiolo/contract/time";
import { countText, rangeText } from "@studiolo/contract/wording";
import { sql } from "drizzle-orm";
import { arg, namedStatement, preparedSql } from "../db/prepared";
import { selectList } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import type { StudioTx } from "../db/studioTransaction";
import { bookings } from "../db/tables/bookings";
import { passes } from "../db/tables/passes";
import { sessions } from "../db/tables/schedule";
import type { Actor } from "../platform/actor";
import { logPassNews, type PassNews } from "./changePass";
import { bookingsWithSessions } from "./coverSql";
import { pauseColumns } from "./findPass";
import { writeLedger } from "./ledger";
import { hasVisits } from "./passColumns";

export interface PassExtension {
  passId: string;
  clientId: string;
  name: string;
  days: number;
  /** The expiry afterwards. */
  expiresAt: Day;
}

type AffectedPass = PassNews["pass"] & Pick<PassDetail, "startsOn" | "closedDays" | "freezes">;

/** The pass with its new expiry. `closedDays` are the new ones, and `days` counts those that are not frozen. */
type Gain = PassNews["pass"] & { closedDays: Day[]; days: number };

const getsVisitBack = sql`not ${passes.refunded} and ${passes.id} = any(array(
  select ${bookings.passId} from ${bookingsWithSessions}
  where ${sessions.studioId} = ${arg("studioId")} and ${sessions.date} between ${arg("from")} and ${arg("to")}
    and ${sessions.status} = 'scheduled' and ${sessions.start} > ${arg("now")} and ${bookings.passId} is not null))`;

const { id, clientId, name, visitsLeft, refunded, startsOn, expiresAt } = passes;

const affectedPasses = preparedSql<AffectedPass>(sql`
  select ${selectList({ id, clientId, name, visitsLeft, refunded, startsOn, expiresAt, ...pauseColumns })}
  from ${passes}
  where ${passes.studioId} = ${arg("studioId")} and (${hasVisits} or ${getsVisitBack})
    and ${passes.expiresAt} >= ${arg("from")} and ${passes.startsOn} <= ${arg("to")}
  order by ${passes.seq}`);

const rememberClosedDays = namedStatement(sql`
  update ${passes} set closed_days = closed_days || gain."closedDays"
  from json_to_recordset(${arg("gains")}) as gain(id uuid, "closedDays" date[])
  where ${passes.id} = gain.id and ${passes.studioId} = ${arg("studioId")}`);

function gainOf(pass: AffectedPass, closure: Day[]): Gain {
  const validity = { from: pass.startsOn, to: pass.expiresAt };
  const closedDays = closure.filter((day) => holdsDay(validity, day) && !pass.closedDays.includes(day));
  const days = closedDays.filter((day) => !pass.freezes.some((freeze) => holdsDay(freeze, day))).length;
  return { ...pass, closedDays, days, expiresAt: addDays(pass.expiresAt, days) };
}

async function findGains({ db, studio, now }: StudioContext, { from, to }: DayRange): Promise<Gain[]> {
  const closure = eachDay({ from, to });
  const affected = await affectedPasses(db, { studioId: studio.id, from, to, now });
  return affected.map((pass) => gainOf(pass, closure)).filter(({ closedDays }) => closedDays.length > 0);
}

function asExtension(gain: Gain): PassExtension {
  return {
    passId: gain.id,
    clientId: gain.clientId,
    name: gain.name,
    days: gain.days,
    expiresAt: gain.expiresAt,
  };
}

export async function previewClosureExtension(
  context: StudioContext,
  range: DayRange,
): Promise<PassExtension[]> {
  return (await findGains(context, range)).filter(({ days }) => days > 0).map(asExtension);
}

/**
 * Extends each pass by the closed days within its validity: each day once, and frozen days aside.
 * The caller tells the holders, in its one notice of the closure.
 */
export async function applyClosureExtension(
  tx: StudioTx,
  actor: Actor,
  range: DayRange,
): Promise<PassExtension[]> {
  const gains = await findGains(tx, range);
  const extended = gains.filter(({ days }) => days > 0);
  const note = rangeText(range);
  writeLedger(
    tx,
    extended.map(({ id: passId, days, closedDays }) => ({ passId, kind: "closure", days, closedDays, note })),
  );

  // Frozen days are remembered too: ending the freeze early must not take a closed day away.
  const frozen = gains.filter(({ days }) => days === 0);
  if (frozen.length > 0)
    tx.send(rememberClosedDays({ studioId: tx.studio.id, gains: JSON.stringify(frozen) }));

  const news = extended.map((pass) => ({
    pass,
    happened: `extended by ${countText(pass.days, "closed day")}`,
  }));
  logPassNews(tx, actor, news);
  return extended.map(asExtension);
}
