import type { Closure } from "@studiolo/contract/closures/routes";
import { limits } from "@studiolo/contract/limits";
import type { List } from "@studiolo/contract/values";
import { desc, eq, getTableColumns } from "drizzle-orm";
import { arg, prepared } from "../db/prepared";
import type { StudioContext } from "../db/studioContext";
import { closures } from "../db/tables/schedule";

const { studioId: _studioId, createdAt: _createdAt, ...columns } = getTableColumns(closures);
export const closureColumns = columns;

const latestClosures = prepared((db) =>
  db
    .select(closureColumns)
    .from(closures)
    .where(eq(closures.studioId, arg("studioId")))
    .orderBy(desc(closures.to), desc(closures.from))
    .limit(limits.pageRows),
);

export async function listClosures({ db, studio }: StudioContext): Promise<List<Closure>> {
  const latest = await latestClosures(db).execute({ studioId: studio.id });
  return { items: latest.reverse() };
}
