import { getTableColumns } from "drizzle-orm";
import { timeOff } from "../db/tables/availability";

const { studioId: _studioId, ...columns } = getTableColumns(timeOff);

/** Selects a `TimeOff`. */
export const timeOffColumns = columns;
