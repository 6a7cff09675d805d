import { addMinutes } from "@studiolo/contract/time";
import { and, isNotNull, isNull, lt } from "drizzle-orm";
import { imports } from "../db/tables/imports";
import { defineJob } from "../platform/jobs";

const keptMin = 24 * 60;

/** A file can hold columns that were never meant for Studiolo, so its cells are not kept. */
export const clearOldUploads = defineJob({
  name: "clearOldUploads",
  every: "23 * * * *",
  async run({ db, clock }) {
    const isOld = lt(imports.createdAt, addMinutes(clock.now(), -keptMin));
    await db.delete(imports).where(and(isOld, isNull(imports.totals)));
    await db
      .update(imports)
      .set({ cells: null, reading: null })
      .where(and(isOld, isNotNull(imports.cells)));
  },
});
