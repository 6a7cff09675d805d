import { sql } from "drizzle-orm";
import { arg, namedStatement } from "../db/prepared";
import { isOneOf } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { bookings } from "../db/tables/bookings";

const setDeclined = namedStatement(sql`
  update ${bookings} set pass_declined = ${arg("declined")}
  where ${isOneOf(bookings.id, arg("bookingIds"))} and pass_declined <> ${arg("declined")}`);

/** Staff's choice of no pass holds until they choose one. */
export function savePassChoice(tx: StudioTx, bookingIds: string[], passId: string | null): void {
  tx.send(setDeclined({ bookingIds, declined: passId === null }));
}
