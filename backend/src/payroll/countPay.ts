import { groupBy } from "@studiolo/contract/groupBy";
import { monthsLater, type Month } from "@studiolo/contract/payroll/months";
import { rateOn } from "@studiolo/contract/payroll/rateOn";
import type { MonthPay, RateLine } from "@studiolo/contract/payroll/shapes";
import { found } from "@studiolo/contract/Refusal";
import { monthOf } from "@studiolo/contract/time";
import type { StudioContext } from "../db/studioContext";
import { carriedInto } from "./carriedInto";
import { loadLedgers, type Ledger } from "./loadLedgers";
import { loadWork, needsValue, type WantedMonth } from "./loadWork";
import { rateLines, sumOf, type Work } from "./rateLines";

interface CountedPay {
  pay: MonthPay;
  lines: RateLine[];
  ledger: Ledger;
  /** Every month whose work had to be counted for this. */
  counted: { month: Month; earned: number; work: Work[] }[];
}

/** Of those not known: the month itself, and earlier ones that would be overpaid had they earned nothing. */
function monthsToCount(ledger: Ledger, month: Month): WantedMonth[] {
  const { staffId, rates, knownEarnings } = ledger;
  const months = ledger.knownWork ? [] : [month];
  carriedInto(month, ledger, (earlier) => {
    if (knownEarnings[earlier] === undefined) months.push(earlier);
    return knownEarnings[earlier] ?? 0;
  });
  return months.map((wanted) => ({ staffId, month: wanted, needsValue: needsValue(rates) }));
}

function payOf(ledger: Ledger, month: Month, workByMonth: Map<Month, Work[]>): CountedPay {
  const { staffId, name, isRemoved, rates, knownEarnings } = ledger;
  const earnedIn = (some: Month): number => sumOf(rateLines(rates, workByMonth.get(some) ?? []), "amount");
  const work = ledger.knownWork ?? workByMonth.get(month) ?? [];
  const lines = rateLines(rates, work);
  const earned = sumOf(lines, "amount");
  const adjustments = ledger.adjustments[month] ?? 0;
  const total = earned + adjustments;
  const carried = carriedInto(month, ledger, (earlier) => knownEarnings[earlier] ?? earnedIn(earlier));
  const paid = ledger.paid[month] ?? 0;
  const pay = {
    staffId,
    name,
    isRemoved,
    rate: rateOn(rates, monthOf(month).to),
    shifts: new Set(work.map(({ date }) => date)).size,
    sessions: sumOf(work, "sessions"),
    minutes: sumOf(work, "minutes"),
    earned,
    adjustments,
    total,
    carried,
    paid,
    balance: total - carried - paid,
  };
  const counted = [...workByMonth].map(([some, done]) => ({
    month: some,
    earned: earnedIn(some),
    work: done,
  }));
  return { pay, lines, ledger, counted };
}

/** The only place that computes pay. */
async function payOfEach(context: StudioContext, ledgers: Ledger[], month: Month): Promise<CountedPay[]> {
  const wanted = ledgers.flatMap((ledger) => monthsToCount(ledger, month));
  const workByPerson = groupBy(await loadWork(context.db, wanted), ({ staffId }) => staffId);
  return ledgers.map((ledger) => {
    const own = workByPerson.get(ledger.staffId) ?? [];
    return payOf(ledger, month, new Map(own.map((row) => [row.month, row.work])));
  });
}

/** For everyone or for one person, in two queries. */
export async function countPay(
  context: StudioContext,
  month: Month,
  onlyStaffId: string | null = null,
): Promise<CountedPay[]> {
  return payOfEach(context, await loadLedgers(context, month, onlyStaffId), month);
}

/** Everyone's pay, month after month. Each month's earnings are remembered, as all later balances need them. */
export async function* countMonths(
  context: StudioContext,
  first: Month,
  last: Month,
): AsyncIterable<{ month: Month; people: MonthPay[] }> {
  const ledgers = await loadLedgers(context, first, null);
  for (let month = first; month <= last; month = monthsLater(month, 1)) {
    const everyone = await payOfEach(context, ledgers, month);
    for (const { ledger, counted } of everyone) {
      ledger.knownWork = null;
      for (const some of counted) ledger.knownEarnings[some.month] = some.earned;
    }
    yield { month, people: everyone.map(({ pay }) => pay) };
  }
}

export async function countPayOf(context: StudioContext, staffId: string, month: Month): Promise<CountedPay> {
  const [counted] = await countPay(context, month, staffId);
  return found(counted, context.words.trainer);
}
