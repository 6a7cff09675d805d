import { dayOf, type Day } from "@studiolo/contract/time";
import { countText, dayText } from "@studiolo/contract/wording";
import { eq, sql } from "drizzle-orm";
import { arg } from "../db/prepared";
import { selectList } from "../db/sqlParts";
import { clients } from "../db/tables/clients";
import { notices } from "../db/tables/notices";
import { passes } from "../db/tables/passes";
import { studios } from "../db/tables/studios";
import { isPassEnding } from "../passes/passColumns";
import { periodicNotices, searchOfStudios, type DueNotice } from "./periodicNotices";
import { isDaytime } from "./reminderTime";

interface Unwarned {
  studioId: string;
  passId: string;
  clientId: string;
  clientName: string;
  name: string;
  visitsLeft: number | null;
  expiresAt: Day;
  onceKey: string;
}

// An extension or a freeze moves the end, which is then worth a new warning.
const warningKey = sql`('pass ' || ${passes.id} || ' ' || ${passes.expiresAt})`;

// A single visit or a week's pass is near its end from the day of its sale, which is no news.
const isWorthAWarning = sql`${passes.visits} is distinct from 1 and ${passes.expiresAt} - ${passes.startsOn} > 7`;

const columns = selectList({
  studioId: passes.studioId,
  passId: passes.id,
  clientId: clients.id,
  clientName: clients.name,
  name: passes.name,
  visitsLeft: passes.visitsLeft,
  expiresAt: passes.expiresAt,
  onceKey: warningKey,
});

const endingInZone = searchOfStudios<Unwarned>(
  (isSearched) => sql`
  select ${columns}
  from ${studios}
  join ${passes} on ${passes.studioId} = ${studios.id} and ${passes.expiresAt} >= ${arg("today")}
  join ${clients} on ${clients.id} = ${passes.clientId}
  where ${studios.timeZone} = ${arg("zone")} and ${isSearched}
    and ${clients.userId} is not null and not ${clients.archived} and ${isPassEnding} and ${isWorthAWarning}
    and not exists (select from ${notices} where ${notices.onceKey} = ${warningKey})`,
);

function warningOf(pass: Unwarned): DueNotice {
  const { studioId, clientId, onceKey, visitsLeft } = pass;
  const balance = visitsLeft === null ? "" : ` has ${countText(visitsLeft, "visit")} left and`;
  return {
    studioId,
    clientId,
    onceKey,
    kind: "pass_ending",
    title: "Your pass is running out",
    body: `${pass.clientName}: “${pass.name}”${balance} ends on ${dayText(pass.expiresAt)}.`,
    subject: { type: "pass", id: pass.passId },
  };
}

export const warnOfEndingPasses = periodicNotices({
  name: "warnOfEndingPasses",
  every: "40 * * * *",
  async findDue(db, { now, studioId }) {
    const zones = await db
      .selectDistinct({ zone: studios.timeZone })
      .from(studios)
      .where(studioId ? eq(studios.id, studioId) : undefined);
    const ending: Unwarned[][] = [];
    for (const { zone } of zones) {
      if (isDaytime(now, zone))
        ending.push(await endingInZone(db, { zone, studioId, today: dayOf(now, zone) }));
    }
    return ending.flat().map(warningOf);
  },
});
