import type { CardBooking } from "@studiolo/contract/clients/card";
import { sql, type SQL } from "drizzle-orm";
import { billedBookingColumns } from "../attendance/billedBookingColumns";
import { bookingsThenSessions } from "../attendance/bookingsThenSessions";
import { membersText } from "../db/JsonText";
import { arg } from "../db/prepared";
import { isoText } from "../db/sqlParts";
import { bookings } from "../db/tables/bookings";
import { clients } from "../db/tables/clients";
import { sessions } from "../db/tables/schedule";
import { services, staff } from "../db/tables/studios";
import { billText } from "../passes/bills";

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

const serviceText = membersText(
  { serviceName: services.name, colour: services.colour },
  { colour: "number" },
);
const bookingText = membersText(
  {
    ...billedBookingColumns,
    bill: billText,
    start: isoText(sql`start`),
    trainerName: sql`(select name from ${staff} where id = trainer_id)`,
  },
  {
    id: "quoted",
    sessionId: "quoted",
    clientId: "quoted",
    status: "quoted",
    createdAt: "quoted",
    start: "quoted",
    price: "number",
    bill: "json",
  },
);

/** An aggregate of `selectCardBookings` under the name `bookings`, in the order of its rows. */
export function cardBookingsJson(isWanted: SQL = sql`true`): SQL<CardBooking[]> {
  const line = sql`concat('{', ${bookingText}, ',', (select ${serviceText} from ${services} where id = service_id), '}')`;
  return sql`concat('[', string_agg(${line}, ',') filter (where ${isWanted}), ']')::json`;
}
