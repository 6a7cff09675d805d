import type { Pass, PassDetail } from "@studiolo/contract/passes/shapes";
import { found, Refusal } from "@studiolo/contract/Refusal";
import { sql, type SQLWrapper } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import { selectList } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import { passes } from "../db/tables/passes";
import { freezesJson, passColumns } from "./passColumns";

type PassWithPauses = Pass & Pick<PassDetail, "freezes" | "closedDays">;

export const pauseColumns = { freezes: freezesJson, closedDays: sql`to_json(${passes.closedDays})` };

type Finder<Row> = (context: StudioContext, passId: string) => Promise<Row>;

function finder<Row extends object>(columns: Record<string, SQLWrapper>): Finder<Row> {
  const query = preparedSql<Row>(sql`
    select ${selectList(columns)} from ${passes}
    where ${passes.id} = ${arg("passId")} and ${passes.studioId} = ${arg("studioId")}`);
  return async ({ db, studio, today }, passId) => {
    const [row] = await query(db, { passId, studioId: studio.id, today });
    return found(row, "pass");
  };
}

export const findPass = finder<Pass>(passColumns);
const findWithPauses = finder<PassWithPauses>({ ...passColumns, ...pauseColumns });

export async function findUnrefundedPass(context: StudioContext, passId: string): Promise<PassWithPauses> {
  const pass = await findWithPauses(context, passId);
  if (pass.refunded) throw new Refusal("pass_refunded");
  return pass;
}

/** More time is of use to an expired pass, but not to one with no visits. */
export async function findPassWithVisits(context: StudioContext, passId: string): Promise<PassWithPauses> {
  const pass = await findUnrefundedPass(context, passId);
  if (pass.status === "used") throw new Refusal("pass_used_up");
  return pass;
}
