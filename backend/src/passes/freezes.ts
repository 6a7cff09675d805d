import type { Pass } from "@studiolo/contract/passes/shapes";
import { frozenDayCount, holdsDay, planThaw } from "@studiolo/contract/passes/terms";
import { found, Refusal } from "@studiolo/contract/Refusal";
import { addDays, type Day, type DayRange } from "@studiolo/contract/time";
import { dateText, rangeText } from "@studiolo/contract/wording";
import { sql } from "drizzle-orm";
import { arg, namedStatement } from "../db/prepared";
import type { StudioTx } from "../db/studioTransaction";
import { passes, passFreezes } from "../db/tables/passes";
import type { StaffActor } from "../platform/actor";
import { announceChange, changePass } from "./changePass";
import { findPassWithVisits, findUnrefundedPass } from "./findPass";
import { writeLedger } from "./ledger";
import { returnLapsedVisits } from "./returnLapsedVisits";

const insertFreeze = namedStatement(sql`
  insert into ${passFreezes} (studio_id, pass_id, "from", "to")
  values (${arg("studioId")}, ${arg("passId")}, ${arg("from")}, ${arg("to")})`);

const deleteFreeze = namedStatement(sql`delete from ${passFreezes} where id = ${arg("freezeId")}`);

const shortenFreeze = namedStatement(
  sql`update ${passFreezes} set "to" = ${arg("to")} where id = ${arg("freezeId")}`,
);

const setClosedDays = namedStatement(
  sql`update ${passes} set closed_days = ${arg("closedDays")} where id = ${arg("passId")}`,
);

/** The pass is frozen on these days, returns by itself, and expires that many days later. */
export async function freezePass(
  tx: StudioTx,
  actor: StaffActor,
  { passId, from, to }: DayRange & { passId: string },
): Promise<Pass> {
  const pass = await findPassWithVisits(tx, passId);
  const validity = { from: pass.startsOn, to: pass.expiresAt };
  if (!holdsDay(validity, from)) throw new Refusal("freeze_outside_validity", validity);
  const overlapped = pass.freezes.find((other) => other.from <= to && from <= other.to);
  if (overlapped) throw new Refusal("freeze_overlaps", overlapped);

  tx.send(insertFreeze({ studioId: tx.studio.id, passId, from, to }));
  await returnLapsedVisits(tx, { clientId: pass.clientId });
  const days = frozenDayCount({ from, to }, pass.closedDays);
  const note = rangeText({ from, to });
  return changePass(tx, actor, `frozen ${note}`, { passId, kind: "frozen", days, note });
}

/** The days from `backOn` are no longer frozen, and leave the expiry again. */
export async function endFreeze(
  tx: StudioTx,
  actor: StaffActor,
  { passId, freezeId, backOn = tx.today }: { passId: string; freezeId: string; backOn?: Day },
): Promise<Pass> {
  const pass = await findUnrefundedPass(tx, passId);
  const named = pass.freezes.find(({ id }) => id === freezeId);
  const freeze = found(named, "freeze");
  if (backOn > freeze.to) throw new Refusal("freeze_is_over");

  const { days, lapsedDays } = planThaw(pass, freeze, backOn);
  const expiresAt = addDays(pass.expiresAt, -days);
  const stranded = pass.freezes.find((later) => later.from > freeze.to && later.to >= expiresAt);
  if (stranded) throw new Refusal("later_freeze_depends", stranded);

  const neverBegan = backOn <= freeze.from;
  tx.send(neverBegan ? deleteFreeze({ freezeId }) : shortenFreeze({ freezeId, to: addDays(backOn, -1) }));
  const closedDays = pass.closedDays.filter((day) => !lapsedDays.includes(day));
  if (lapsedDays.length > 0) tx.send(setClosedDays({ passId, closedDays }));

  const note = neverBegan ? `Cancelled: ${rangeText(freeze)}` : `Back on ${dateText(backOn)}`;
  writeLedger(tx, [{ passId, kind: "unfrozen", days: -days, note }]);
  await returnLapsedVisits(tx, { clientId: pass.clientId });
  return announceChange(tx, actor, "freeze ended early", passId);
}
