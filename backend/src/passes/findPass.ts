import type { Pass, PassDetail } from "@studiolo/contract/passes/shapes";
import { found, Refusal } from "@studiolo/contract/Refusal";
import { sql } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import { selectList } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import { passes } from "../db/tables/passes";
import { passColumns } from "./passColumns";
import { isUsedUp, passOn, type StoredPass } from "./standing";

type PassWithPauses = StoredPass & Pick<PassDetail, "closedDays">;

export const closedDaysJson = sql`to_json(${passes.closedDays})`;

const passById = preparedSql<PassWithPauses>(sql`
  select ${selectList({ ...passColumns, closedDays: closedDaysJson })} from ${passes}
  where ${passes.id} = ${arg("passId")} and ${passes.studioId} = ${arg("studioId")}`);

async function findWithPauses({ db, studio }: StudioContext, passId: string): Promise<PassWithPauses> {
  const [row] = await passById(db, { passId, studioId: studio.id });
  return found(row, "pass");
}

export async function findPass(context: StudioContext, passId: string): Promise<Pass> {
  const { closedDays: _closedDays, ...stored } = await findWithPauses(context, passId);
  return passOn(context.today, stored);
}

export async function findUnrefundedPass(context: StudioContext, passId: string): Promise<PassWithPauses> {
  const pass = await findWithPauses(context, passId);
  if (pass.refunded) throw new Refusal("pass_refunded");
  return pass;
}

/** More time is of use to an expired pass, but not to one with no visits. */
export async function findPassWithVisits(context: StudioContext, passId: string): Promise<PassWithPauses> {
  const pass = await findUnrefundedPass(context, passId);
  if (isUsedUp(pass)) throw new Refusal("pass_used_up");
  return pass;
}
