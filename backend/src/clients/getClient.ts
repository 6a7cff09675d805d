import { isUnmarked } from "@studiolo/contract/bookings/routes";
import type { ClientCard } from "@studiolo/contract/clients/card";
import { totalOf } from "@studiolo/contract/money/shapes";
import type { Instant } from "@studiolo/contract/time";
import { sql } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import { only } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import { debtLinesJson, refundLinesJson } from "../money/balances";
import type { StaffActor } from "../platform/actor";
import { sessionScope } from "../sessions/sessionScope";
import type { HistoryLine } from "./historyLines";
import { readCardFile } from "./readCardFile";

const shownAhead = 5;
const shownBehind = 10;
const shownPasses = 50;

// Most cards have no such lines, and are spared this query's large plan.
const balanceOfCard = preparedSql<Pick<ClientCard, "debtLines" | "refundLines">>(sql`
  select ${debtLinesJson(arg("clientId"))} as "debtLines", ${refundLinesJson(arg("clientId"))} as "refundLines"`);

function nearestLines(history: HistoryLine[], now: Instant): HistoryLine[] {
  const isAhead = ({ start, status }: HistoryLine): boolean => start > now && isUnmarked(status);
  const ahead = history.filter(isAhead).slice(-shownAhead);
  const behind = history.filter((line) => !isAhead(line)).slice(0, shownBehind);
  return history.filter((line) => ahead.includes(line) || behind.includes(line));
}

export async function getClient(
  context: StudioContext,
  actor: StaffActor,
  { clientId }: { clientId: string },
): Promise<ClientCard> {
  const { details, owes, passes, history, describe } = await readCardFile(context, actor, clientId);
  const { debtLines, refundLines } =
    owes || history.some(({ toRefund }) => toRefund > 0)
      ? only(await balanceOfCard(context.db, { clientId, ...sessionScope(context, actor) }))
      : { debtLines: [], refundLines: [] };
  const visits = history.filter(({ status }) => status === "attended");
  return {
    debt: totalOf(debtLines),
    debtLines,
    refundLines,
    passes: passes.slice(0, shownPasses),
    bookings: nearestLines(history, context.now).map(describe),
    bookingCount: history.length,
    visits: visits.length,
    noShows: history.filter(({ status }) => status === "noshow").length,
    lastVisit: visits[0]?.date ?? null,
    ...details,
  };
}
