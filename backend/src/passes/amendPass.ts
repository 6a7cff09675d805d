import type { Pass } from "@studiolo/contract/passes/shapes";
import { gainText } from "@studiolo/contract/passes/wording";
import { Refusal } from "@studiolo/contract/Refusal";
import { countText } from "@studiolo/contract/wording";
import { sql } from "drizzle-orm";
import { arg, namedStatement } from "../db/prepared";
import type { StudioTx } from "../db/studioTransaction";
import { passes } from "../db/tables/passes";
import type { StaffActor } from "../platform/actor";
import { changePass } from "./changePass";
import { findPass, findPassWithVisits, findUnrefundedPass } from "./findPass";
import { returnLapsedVisits } from "./returnLapsedVisits";

/** Adds to the current expiry, which can revive an expired pass. */
export async function extendPass(
  tx: StudioTx,
  actor: StaffActor,
  { passId, days, reason }: { passId: string; days: number; reason?: string },
): Promise<Pass> {
  await findPassWithVisits(tx, passId);
  const happened = `extended by ${countText(days, "day")}`;
  return changePass(tx, actor, happened, { passId, kind: "extended", days, note: reason });
}

export async function adjustPass(
  tx: StudioTx,
  actor: StaffActor,
  { passId, visits, reason }: { passId: string; visits: number; reason: string },
): Promise<Pass> {
  const { visitsLeft } = await findUnrefundedPass(tx, passId);
  if (visitsLeft === null) throw new Refusal("pass_unlimited");
  if (visitsLeft + visits < 0) throw new Refusal("too_few_visits", { visitsLeft });
  const happened = `adjusted by ${gainText(visits, "visit")}`;
  return changePass(tx, actor, happened, { passId, kind: "adjusted", visits, note: reason });
}

const setShared = namedStatement(
  sql`update ${passes} set shared = ${arg("shared")} where id = ${arg("passId")}`,
);

export async function sharePass(
  tx: StudioTx,
  actor: StaffActor,
  { passId, shared }: { passId: string; shared: boolean },
): Promise<Pass> {
  const pass = await findPass(tx, passId);
  if (pass.shared === shared) return pass;
  tx.send(setShared({ passId, shared }));
  if (!shared) await returnLapsedVisits(tx, { clientId: pass.clientId });
  return shared
    ? changePass(tx, actor, "shared with the family", { passId, kind: "shared" })
    : changePass(tx, actor, "no longer shared", { passId, kind: "unshared" });
}
