import type { CardBooking } from "@studiolo/contract/clients/card";
import { sql, type SQL } from "drizzle-orm";
import { billedBookingColumns } from "../attendance/billedBookingColumns";
import { arg } from "../db/prepared";
import { isoText, selectList } from "../db/sqlParts";
import { bookings } from "../db/tables/bookings";
import { clients } from "../db/tables/clients";
import { sessions } from "../db/tables/schedule";
import { services, staff } from "../db/tables/studios";

/** Follows `from`: the bookings of the card in scope, with their sessions. A trainer gets only their own. */
export const bookingsOfCard = sql`${bookings} join ${sessions} on ${sessions.id} = ${bookings.sessionId}
  where ${bookings.clientId} = ${clients.id}
    and (${arg("scopeTrainerId")}::uuid is null or ${sessions.trainerId} = ${arg("scopeTrainerId")})`;

const cardBookingColumns = selectList({
  ...billedBookingColumns,
  start: isoText(sessions.start),
  serviceName: services.name,
  colour: services.colour,
  trainerName: staff.name,
});

/** The bookings with these ids, latest start first. */
export function cardBookingsJson(ids: SQL): SQL<CardBooking[]> {
  return sql`(select coalesce(json_agg(line), '[]') from (
    select ${cardBookingColumns}
    from ${bookings}
    join ${sessions} on ${sessions.id} = ${bookings.sessionId}
    join ${services} on ${services.id} = ${sessions.serviceId}
    join ${staff} on ${staff.id} = ${sessions.trainerId}
    where ${bookings.id} = any(${ids})
    order by ${sessions.start} desc, ${bookings.seq} desc
  ) as line)`;
}
