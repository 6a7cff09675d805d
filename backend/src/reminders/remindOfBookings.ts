import { cancelDeadline } from "@studiolo/contract/bookings/deadlines";
import type { Instant } from "@studiolo/contract/time";
import { vocabulary } from "@studiolo/contract/vocabulary";
import { momentText } from "@studiolo/contract/wording";
import { sql } from "drizzle-orm";
import { arg } from "../db/prepared";
import { selectList } from "../db/sqlParts";
import { bookings } from "../db/tables/bookings";
import { clients } from "../db/tables/clients";
import { notices } from "../db/tables/notices";
import { sessions } from "../db/tables/schedule";
import { services, studios, type StudioRow } from "../db/tables/studios";
import { isStillExpected, reminderKey } from "../notices/reminderKey";
import { periodicNotices, searchOfStudios, type DueNotice } from "./periodicNotices";
import { longestLeadHours, reminderTime } from "./reminderTime";

interface Unreminded extends Pick<StudioRow, "cancelHours" | "timeZone" | "field"> {
  studioId: string;
  bookingId: string;
  bookedAt: Instant;
  clientId: string;
  clientName: string;
  serviceName: string;
  start: Instant;
  onceKey: string;
}

const columns = selectList({
  studioId: studios.id,
  cancelHours: studios.cancelHours,
  timeZone: studios.timeZone,
  field: studios.field,
  bookingId: bookings.id,
  bookedAt: bookings.createdAt,
  clientId: clients.id,
  clientName: clients.name,
  serviceName: services.name,
  start: sessions.start,
  onceKey: reminderKey,
});

// The days only narrow the search to the index, with room for any zone. `offset 0` keeps it per studio.
const nearTheirDeadline = searchOfStudios<Unreminded>(
  (isSearched) => sql`
  select ${columns}
  from ${studios}
  cross join lateral (
    select ${arg("now")}::timestamptz + make_interval(hours => ${studios.cancelHours}) as start
  ) as earliest
  cross join lateral (
    select * from ${sessions}
    where studio_id = ${studios.id} and date between earliest.start::date - 1 and earliest.start::date + 2
      and start > earliest.start and start <= earliest.start + make_interval(hours => ${longestLeadHours})
    offset 0
  ) as sessions
  join ${services} on ${services.id} = ${sessions.serviceId}
  join ${bookings} on ${bookings.sessionId} = ${sessions.id}
  join ${clients} on ${clients.id} = ${bookings.clientId}
  where ${isSearched}
    and ${isStillExpected} and ${clients.userId} is not null
    and not exists (select from ${notices} where ${notices.onceKey} = ${reminderKey})
  order by ${sessions.start}, ${bookings.seq}`,
);

/** Someone who booked after the reminder's time has only just seen the deadline. */
function isDue({ start, cancelHours, timeZone, bookedAt }: Unreminded, now: Instant): boolean {
  const dueAt = reminderTime(start, cancelHours, timeZone);
  return bookedAt < dueAt && dueAt <= now;
}

function reminderOf(booking: Unreminded): DueNotice {
  const { studioId, clientId, onceKey, start, timeZone } = booking;
  const visit = `${booking.clientName}: ${booking.serviceName}, ${momentText(start, timeZone)}`;
  const deadline = momentText(cancelDeadline(start, booking.cancelHours), timeZone);
  return {
    studioId,
    clientId,
    onceKey,
    kind: "reminder",
    title: `Your ${vocabulary[booking.field].session} is coming up`,
    body: `${visit}. Can't come? Cancel before ${deadline}.`,
    subject: { type: "booking", id: booking.bookingId },
  };
}

export const remindOfBookings = periodicNotices({
  name: "remindOfBookings",
  every: "*/5 * * * *",
  async findDue(db, search) {
    const near = await nearTheirDeadline(db, search);
    return near.filter((booking) => isDue(booking, search.now)).map(reminderOf);
  },
});
