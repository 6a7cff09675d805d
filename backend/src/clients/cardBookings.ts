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

/** Follows `from`. Needs the values `clientId` and `studioId`. */
export const theCard = sql`${clients} where ${clients.id} = ${arg("clientId")} and ${clients.studioId} = ${arg("studioId")}`;

/** Follows `from`: the bookings of the card in scope, with their sessions. A trainer gets only their own. */
export const bookingsOfCard = sql`${bookingsThenSessions}
  where ${bookings.clientId} = ${clients.id}
    and (${arg("scopeTrainerId")}::uuid is null or ${sessions.trainerId} = ${arg("scopeTrainerId")})`;

/** Selects the same bookings as `cardBookingsJson` takes them. Add conditions with `and`. */
export const selectCardBookings = sql`
  select ${bookings}.*, ${sessions.start}, ${sessions.date}, ${sessions.serviceId}, ${sessions.trainerId}
  from ${bookingsOfCard}`;

const cardBookingColumns = selectList({
  ...billedBookingColumns,
  start: isoText(sql`start`),
  serviceName: services.name,
  colour: services.colour,
  trainerName: sql`(select name from ${staff} where id = trainer_id)`,
});

/** Latest start first. */
export function cardBookingsJson(selected: SQL): SQL<CardBooking[]> {
  return sql`(select coalesce(json_agg(line), '[]') from (
    select ${cardBookingColumns}
    from (${selected}) as ${bookings},
      lateral (select name, colour from ${services} where id = service_id offset 0) as ${services}
    order by ${bookings}.start desc, ${bookings.seq} desc
  ) as line)`;
}
