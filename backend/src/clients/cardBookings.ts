import type { CardBooking } from "@studiolo/contract/clients/card";
import { sql, type SQL } from "drizzle-orm";
import { billedBookingColumns } from "../attendance/billedBookingColumns";
import { bookingsThenSessions } from "../attendance/bookingsThenSessions";
import { arg } from "../db/prepared";
import { isoText, selectList } from "../db/sqlParts";
import { bookings } from "../db/tables/bookings";
import { clients } from "../db/tables/clients";
import { sessions } from "../db/tables/schedule";
import { services, staff } from "../db/tables/studios";

/** Follows `from`: the bookings of the card in scope, with their sessions. A trainer gets only their own. */
export const bookingsOfCard = sql`${bookingsThenSessions}
  where ${bookings.clientId} = ${clients.id}
    and (${arg("scopeTrainerId")}::uuid is null or ${sessions.trainerId} = ${arg("scopeTrainerId")})`;

const cardBookingColumns = selectList({
  ...billedBookingColumns,
  start: isoText(sessions.start),
  serviceName: sql`(select name from ${services} where id = ${sessions.serviceId})`,
  colour: sql`(select colour from ${services} where id = ${sessions.serviceId})`,
  trainerName: sql`(select name from ${staff} where id = ${sessions.trainerId})`,
});

/** The bookings with these ids, latest start first. */
export function cardBookingsJson(ids: SQL): SQL<CardBooking[]> {
  return sql`(select coalesce(json_agg(line), '[]') from (
    select ${cardBookingColumns}
    from ${bookingsThenSessions}
    where ${bookings.id} = any(${ids})
    order by ${sessions.start} desc, ${bookings.seq} desc
  ) as line)`;
}
