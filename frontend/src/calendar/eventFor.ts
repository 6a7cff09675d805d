import type { MyBooking } from "@studiolo/contract/bookings/myBooking";
import { addMinutes } from "@studiolo/contract/time";
import type { CalendarEvent } from "../device/services";

const alertMin = 60;

export function eventFor(booking: MyBooking, serverUrl: string): CalendarEvent {
  const { session, studio } = booking;
  const title = `${session.serviceName} at ${studio.name}`;
  return {
    title: booking.isForFamily ? `${booking.clientName}: ${title}` : title,
    notes: `With ${session.trainerName}\n${serverUrl}/app/bookings/${booking.id}`,
    start: session.start,
    end: addMinutes(session.start, session.durationMin),
    timeZone: studio.timeZone,
    alertMin,
  };
}
