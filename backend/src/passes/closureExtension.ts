import type { Day, DayRange } from "@studiolo/contract/time";
import { countText, rangeText } from "@studiolo/contract/wording";
import { sql } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import { selectList } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import type { StudioTx } from "../db/studioTransaction";
import { bookings } from "../db/tables/bookings";
import { passes, passFreezes } from "../db/tables/passes";
import { sessions } from "../db/tables/schedule";
import type { Actor } from "../platform/actor";
import { logPassNews, type PassNews } from "./changePass";
import { bookingsWithSessions } from "./coverSql";
import { writeLedger, type NewLine } from "./ledger";
import { hasVisits } from "./passColumns";

export interface PassExtension {
  passId: string;
  clientId: string;
  name: string;
  days: number;
  /** The expiry afterwards. */
  expiresAt: Day;
}

type Gain = PassNews["pass"] & { days: number };

const getsVisitBack = sql`not ${passes.refunded} and (
  select true from ${bookingsWithSessions}
  where ${bookings.passId} = ${passes.id} and ${sessions.date} between ${arg("from")} and ${arg("to")}
    and ${sessions.status} = 'scheduled' and ${sessions.start} > ${arg("now")}
  limit 1)`;

const isAffected = sql`${passes.studioId} = ${arg("studioId")} and (${hasVisits} or ${getsVisitBack})
  and ${passes.expiresAt} >= ${arg("from")} and ${passes.startsOn} <= ${arg("to")}`;

const newlyClosedDays = sql`
  select day::date from generate_series(
    greatest(${passes.startsOn}, ${arg("from")})::timestamp, least(${passes.expiresAt}, ${arg("to")}), '1 day'
  ) as day
  where day::date <> all(${passes.closedDays})`;

const { id, clientId, name, visitsLeft, refunded } = passes;

const gains = preparedSql<Gain>(sql`
  select ${selectList({ id, clientId, name, visitsLeft, refunded })}, gain.days,
    ${passes.expiresAt} + gain.days as "expiresAt"
  from ${passes} cross join lateral (
    select count(*)::int as days from (${newlyClosedDays}) as closed
    where not exists (
      select from ${passFreezes} where ${passFreezes.passId} = ${passes.id} and closed.day between "from" and "to")
  ) as gain
  where ${isAffected} and gain.days > 0
  order by ${passes.seq}`);

// Frozen days are remembered too: ending the freeze early must not take a closed day away.
const rememberClosedDays = preparedSql(sql`
  update ${passes} set closed_days = closed_days || array(${newlyClosedDays}) where ${isAffected}`);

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
  { db, studio, now }: StudioContext,
  { from, to }: DayRange,
): Promise<PassExtension[]> {
  const gained = await gains(db, { studioId: studio.id, from, to, now });
  return gained.map(asExtension);
}

/**
 * Extends each pass by the closed days within its validity: each day once, and frozen days aside.
 * The caller tells the holders, in its one notice of the closure.
 */
export async function applyClosureExtension(
  tx: StudioTx,
  actor: Actor,
  { from, to }: DayRange,
): Promise<PassExtension[]> {
  const closure = { studioId: tx.studio.id, from, to, now: tx.now };
  const gained = await gains(tx.db, closure);
  await rememberClosedDays(tx.db, closure);

  const note = rangeText(closure);
  const lines = gained.map((pass): NewLine => ({ passId: pass.id, kind: "closure", days: pass.days, note }));
  const news = gained.map((pass) => ({
    pass,
    happened: `extended by ${countText(pass.days, "closed day")}`,
  }));
  await writeLedger(tx, lines);
  logPassNews(tx, actor, news);
  return gained.map(asExtension);
}
