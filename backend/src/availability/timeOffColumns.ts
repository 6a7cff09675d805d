import { getTableColumns, sql } from "drizzle-orm";
import { selectList } from "../db/sqlParts";
import { timeOff, timeOffOverlapsSession } from "../db/tables/availability";
import { sessions } from "../db/tables/schedule";
import { isStillToCome } from "../sessions/needsCover";

const { studioId: _studioId, ...columns } = getTableColumns(timeOff);

/** Selects a `TimeOff`. */
export const timeOffColumns = selectList(columns);

/** Selects a `TimeOffWithCover`. Needs the value `now`. */
export const timeOffWithCoverColumns = selectList({
  ...columns,
  sessionsToCover: sql`(select count(*) from ${sessions} where ${timeOffOverlapsSession} and ${isStillToCome})`,
});
