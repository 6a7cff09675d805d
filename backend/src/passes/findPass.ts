import type { Pass } from "@studiolo/contract/passes/shapes";
import type { Pauses } from "@studiolo/contract/passes/terms";
import { found, Refusal } from "@studiolo/contract/Refusal";
import { sql } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import { selectList } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import { passes } from "../db/tables/passes";
import { closures } from "../db/tables/schedule";
import { visitsAhead } from "./coverSql";
import { passColumns } from "./passColumns";
import { isUsedUp, passOn, type StoredPass } from "./standing";

type PassWithPauses = StoredPass & Pauses & { visitsAhead: number };

export const closedColumns = {
  closedDays: sql`to_json(${passes.closedDays})`,
  closures: sql`(
    select coalesce(json_agg(json_build_object('from', "from", 'to', "to") order by created_at, "to"), '[]')
    from ${closures} where studio_id = ${passes.studioId} and "to" >= ${passes.startsOn} and extend_passes
      and daterange("from", "to", '[]') @> any(${passes.closedDays}))`,
};

const namedPass = sql`${passes} where ${passes.id} = ${arg("passId")} and ${passes.studioId} = ${arg("studioId")}`;

const passById = preparedSql<StoredPass>(sql`select ${selectList(passColumns)} from ${namedPass}`);
const passWithPauses = preparedSql<PassWithPauses>(
  sql`select ${selectList({ ...passColumns, ...closedColumns, visitsAhead })} from ${namedPass}`,
);

export async function findPass({ db, studio, today }: StudioContext, passId: string): Promise<Pass> {
  const [row] = await passById(db, { passId, studioId: studio.id });
  return passOn(today, found(row, "pass"));
}

export async function findUnrefundedPass(
  { db, studio }: StudioContext,
  passId: string,
): Promise<PassWithPauses> {
  const [row] = await passWithPauses(db, { passId, studioId: studio.id });
  const pass = found(row, "pass");
  if (pass.refunded) throw new Refusal("pass_refunded");
  return pass;
}

/** More time is of use to an expired pass, but not to one with no visits. */
export async function findPassWithVisits(context: StudioContext, passId: string): Promise<PassWithPauses> {
  const pass = await findUnrefundedPass(context, passId);
  if (isUsedUp(pass) && pass.visitsAhead === 0) throw new Refusal("pass_used_up");
  return pass;
}
