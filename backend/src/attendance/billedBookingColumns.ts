import type { Bill } from "@studiolo/contract/money/shapes";
import { bookingColumns } from "../bookings/findBooking";
import { isoText } from "../db/sqlParts";
import { bookings } from "../db/tables/bookings";
import { billJson, forecastCover, type CoverFacts } from "../passes/bills";

/** A booking with its bill, for rows that are gathered into JSON. */
export const billedBookingColumns = {
  ...bookingColumns,
  createdAt: isoText(bookings.createdAt),
  bill: billJson,
};

/** The function that adds to an unmarked booking's bill which pass will pay for it. */
export function coverAdder(facts: CoverFacts): <Row extends { id: string; bill: Bill }>(row: Row) => Row {
  const withCover = forecastCover(facts);
  return (row) => ({ ...row, bill: withCover(row.id, row.bill) });
}
