import type { MyBooking, MyBookingsPage } from "@studiolo/contract/bookings/myBooking";
import { found } from "@studiolo/contract/Refusal";
import type { List } from "@studiolo/contract/values";
import { sql, type SQL } from "drizzle-orm";
import type { Db } from "../db/connection";
import { pageById } from "../db/paging";
import { arg, preparedSql } from "../db/prepared";
import { isoText, selectList } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import { bookings, isActiveBooking, isFlaggedBooking } from "../db/tables/bookings";
import { sessions } from "../db/tables/schedule";
import type { Runtime } from "../platform/runtime";
import { billedBookingsQuery, type BilledQuery } from "./billedBookingsQuery";
import { bookingColumns } from "./findBooking";
import { isHeld, myPlaceColumns, withCardAndSession, type Holder } from "./myPlaceSql";

const columns = {
  ...bookingColumns,
  ...myPlaceColumns,
  createdAt: isoText(bookings.createdAt),
  cannotCome: isFlaggedBooking,
  visitKept: bookings.visitKept,
  movedToId: bookings.movedToId,
};

const bookingsQuery = (selection: SQL): BilledQuery<MyBooking> => billedBookingsQuery(columns, selection);

/** A page starts after the booking whose id is `after`. */
function pageOf(condition: SQL, time: SQL, direction: "asc" | "desc"): SQL {
  const follows = sql`(${time}, ${bookings.seq}) ${sql.raw(direction === "asc" ? ">" : "<")} (
    select ${time}, ${bookings.seq} from ${bookings} join ${sessions} on ${sessions.id} = ${bookings.sessionId}
    where ${bookings.id} = ${arg("after")}
  )`;
  return sql`${isHeld} and ${condition} and (${arg("after")}::uuid is null or ${follows})
    order by ${time} ${sql.raw(direction)}, ${bookings.seq} ${sql.raw(direction)}
    limit ${arg("limit")}`;
}

const isUpcoming = sql`(${isActiveBooking} and ${sessions.endsAt} > ${arg("now")})`;
const isHistory = sql`(not ${isUpcoming} and ${bookings.movedToId} is null)`;
const isAsked = sql`${bookings.id} = ${arg("bookingId")}`;

// One that was cancelled ahead stands where it was booked, so that a term given up does not bury the real visits.
const timeInHistory = sql`case when ${bookings.cancelledAt} < ${sessions.start}
  then ${bookings.createdAt} else ${sessions.start} end`;

const pages = {
  upcoming: bookingsQuery(pageOf(isUpcoming, sql`${sessions.start}`, "asc")),
  past: bookingsQuery(pageOf(isHistory, timeInHistory, "desc")),
};
const heldBooking = bookingsQuery(sql`${isAsked} and ${isHeld}`);
const isAskedInStudio = sql`${isAsked} and ${bookings.studioId} = ${arg("studioId")}`;
const studioBooking = bookingsQuery(isAskedInStudio);

export function listMyBookings(
  { db, clock }: Runtime,
  holder: Holder,
  { when, ...wish }: MyBookingsPage,
): Promise<List<MyBooking>> {
  return pageById(wish, (bounds) => pages[when](db, { ...holder, ...bounds, now: clock.now() }));
}

export async function getMyBooking({ db }: Runtime, holder: Holder, bookingId: string): Promise<MyBooking> {
  const [booking] = await heldBooking(db, { ...holder, bookingId });
  return found(booking, "booking");
}

/** Any booking of the studio, as its client sees it. The caller has checked who is asking. */
export async function readBooking({ db, studio }: StudioContext, bookingId: string): Promise<MyBooking> {
  const [booking] = await studioBooking(db, { studioId: studio.id, bookingId });
  return found(booking, "booking");
}

export type UnbilledBooking = Omit<MyBooking, "bill">;

const unbilledBooking = preparedSql<UnbilledBooking>(
  sql`select ${selectList(columns)} from ${withCardAndSession(bookings)} where ${isAsked} and ${isHeld}`,
);

/** As `getMyBooking`, without the work of finding its cover. */
export async function findHeldBooking(
  db: Db,
  userId: string,
  bookingId: string,
): Promise<UnbilledBooking | undefined> {
  return (await unbilledBooking(db, { userId, onlyStudioId: null, bookingId }))[0];
}
