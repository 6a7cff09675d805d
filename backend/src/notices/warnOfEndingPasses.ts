import { dayOf, daysBetween, type Day, type Instant } from "@studiolo/contract/time";
import { countText, dayText } from "@studiolo/contract/wording";
import { sql } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import { clients } from "../db/tables/clients";
import { notices } from "../db/tables/notices";
import { passes } from "../db/tables/passes";
import { studios } from "../db/tables/studios";
import { periodicNotices, type DueNotice } from "./periodicNotices";
import { isDaytime } from "./reminderTime";

const warningDays = 7;

interface Unwarned {
  studioId: string;
  timeZone: string;
  passId: string;
  clientId: string;
  clientName: string;
  name: string;
  visitsLeft: number | null;
  isOnLastVisit: boolean | null;
  startsOn: Day;
  expiresAt: Day;
  onceKey: string;
}

// An extension or a freeze moves the end, which is then worth a new warning.
const warningKey = sql`('pass ' || pass.id || ' ' || pass.expires_at)`;
const isOnLastVisit = sql`(pass.visits_left = 1 and pass.visits > 1)`;
const utcDay = sql`${arg("now")}::timestamptz::date`;

// A day's room on each side covers any zone. Someone who already has their next pass is left in peace.
const nearTheirEnd = preparedSql<Unwarned>(sql`
  select studio.id as "studioId", studio.time_zone as "timeZone", pass.id as "passId", card.id as "clientId",
    card.name as "clientName", pass.name, pass.visits_left as "visitsLeft", ${isOnLastVisit} as "isOnLastVisit",
    pass.starts_on as "startsOn", pass.expires_at as "expiresAt", ${warningKey} as "onceKey"
  from ${studios} as studio
  join ${passes} as pass on pass.studio_id = studio.id and pass.expires_at >= ${utcDay} - 1
  join ${clients} as card on card.id = pass.client_id
  where studio.id = coalesce(${arg("studioId")}, studio.id)
    and card.user_id is not null and not card.archived and pass.visits_left is distinct from 0
    and (${isOnLastVisit} or pass.expires_at <= ${utcDay} + ${warningDays + 1}::int)
    and not exists (select from ${notices} where once_key = ${warningKey})
    and not exists (
      select from ${passes} as next
      where next.client_id = pass.client_id and next.seq > pass.seq
        and next.expires_at >= pass.expires_at and next.visits_left is distinct from 0
    )`);

function isRunningOut(pass: Unwarned, now: Instant): boolean {
  const daysLeft = daysBetween(dayOf(now, pass.timeZone), pass.expiresAt);
  // A week's pass would otherwise be running out on the day of its sale.
  const isLong = daysBetween(pass.startsOn, pass.expiresAt) > 2 * warningDays;
  return daysLeft >= 0 && (pass.isOnLastVisit === true || (isLong && daysLeft <= warningDays));
}

function warningOf(pass: Unwarned): DueNotice {
  const { studioId, clientId, onceKey, visitsLeft } = pass;
  const balance = visitsLeft === null ? "" : ` has ${countText(visitsLeft, "visit")} left and`;
  return {
    studioId,
    clientId,
    onceKey,
    kind: "pass_ending",
    title: "Your pass is running out",
    body: `${pass.clientName}: ${pass.name}${balance} ends on ${dayText(pass.expiresAt)}.`,
    subject: { type: "pass", id: pass.passId },
  };
}

export const warnOfEndingPasses = periodicNotices({
  name: "warnOfEndingPasses",
  every: "40 * * * *",
  async findDue(db, search) {
    const near = await nearTheirEnd(db, search);
    const { now } = search;
    return near.filter((pass) => isDaytime(now, pass.timeZone) && isRunningOut(pass, now)).map(warningOf);
  },
});
