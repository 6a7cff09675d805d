import { addMinutes } from "@studiolo/contract/time";
import ical, { ICalAlarmType, ICalEventStatus } from "ical-generator";
import type { UnbilledBooking } from "../bookings/myBookings";
import type { StudioContext } from "../db/studioContext";
import { onOneLine } from "./websiteText";

export const eventFileName = "booking.ics";
const alertSeconds = 60 * 60;

/** A booking as an iCalendar file. Opening a later one updates the same event, as its id never changes. */
export function bookingEvent(
  { studio, words, now }: StudioContext,
  { id, status, session, clientName, isForFamily }: UnbilledBooking,
  address: string | null,
): string {
  const isCancelled = status === "cancelled";
  const summary = `${session.serviceName} at ${studio.name}${isForFamily ? ` (${clientName})` : ""}`;
  const calendar = ical({ prodId: { company: "Studiolo", product: "Studiolo" } });
  calendar.createEvent({
    id: `${id}@studiolo`,
    sequence: session.revision + (isCancelled ? 1 : 0),
    status: isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    stamp: now,
    start: session.start,
    end: addMinutes(session.start, session.durationMin),
    summary,
    description: `${words.Trainer}: ${session.trainerName}`,
    location: address && onOneLine(address),
    alarms: [{ type: ICalAlarmType.display, triggerBefore: alertSeconds, description: summary }],
  });
  return calendar.toString();
}
