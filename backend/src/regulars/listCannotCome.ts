import { limits } from "@studiolo/contract/limits";
import type { FlaggedBooking } from "@studiolo/contract/regulars/routes";
import type { List } from "@studiolo/contract/values";
import { sql } from "drizzle-orm";
import { billedBookingsQuery } from "../bookings/billedBookingsQuery";
import { nextInLine } from "../bookings/waitlistSql";
import { arg } from "../db/prepared";
import { isoText } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import { bookings, isFlaggedBooking } from "../db/tables/bookings";
import { clients } from "../db/tables/clients";
import { sessions } from "../db/tables/schedule";
import { services } from "../db/tables/studios";
import type { StaffActor } from "../platform/actor";
import { isSessionInScope, sessionScope } from "../sessions/sessionScope";

const flaggedBookings = billedBookingsQuery<FlaggedBooking>(
  {
    sessionId: bookings.sessionId,
    clientName: clients.name,
    serviceName: services.name,
    start: isoText(sessions.start),
    nextInLine,
  },
  sql`${bookings.studioId} = ${arg("studioId")} and ${isFlaggedBooking} and ${isSessionInScope}
    order by ${sessions.start}, ${bookings.cannotComeAt}, ${bookings.seq}
    limit ${limits.pageRows}`,
);

export async function listCannotCome(
  context: StudioContext,
  actor: StaffActor,
): Promise<List<FlaggedBooking>> {
  return { items: await flaggedBookings(context.db, { ...sessionScope(context, actor), now: context.now }) };
}
