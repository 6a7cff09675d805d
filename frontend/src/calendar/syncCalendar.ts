import { shallowEqual } from "react-redux";
import type { CalendarEvent, DeviceCalendar } from "../device/services";
import { bookingGone, bookingSeen, type SeenBooking } from "../store/calendarEvents";
import { oneAtATime } from "../store/oneAtATime";
import type { AppThunk } from "../store/thunk";
import { fetchUpcoming } from "./api";
import { eventFor } from "./eventFor";

// Two passes at once would both add the same booking.
const inTurn = oneAtATime();

/** An event that was deleted by hand comes back only when it is asked for. */
async function placeEvent(
  calendar: DeviceCalendar,
  event: CalendarEvent,
  before: SeenBooking | undefined,
  isWanted: boolean,
): Promise<SeenBooking["eventId"]> {
  if (before?.eventId && (await calendar.change(before.eventId, event, before.event))) return before.eventId;
  return isWanted ? calendar.add(event) : null;
}

function reconcile(calendar: DeviceCalendar, wantedIds: string[]): AppThunk {
  return async (dispatch, getState, { serverUrl }) => {
    const userId = getState().account.me?.id;
    const hasSignedOut = (): boolean => getState().account.me?.id !== userId;
    const upcoming = await dispatch(fetchUpcoming());
    const { bookings: seen, isFollowing } = getState().calendar;
    if (hasSignedOut()) return;

    for (const [bookingId, { eventId, event }] of Object.entries(seen)) {
      if (upcoming.some(({ id }) => id === bookingId)) continue;
      // A visit that is over stays in the calendar, as any past event does.
      if (eventId && Date.parse(event.end) > Date.now()) await calendar.remove(eventId, event);
      dispatch(bookingGone(bookingId));
    }
    for (const booking of upcoming) {
      const before = seen[booking.id];
      const event = eventFor(booking, serverUrl);
      const isWanted = wantedIds.includes(booking.id) || (isFollowing && !before);
      if (!isWanted && shallowEqual(before?.event, event)) continue;
      const eventId = await placeEvent(calendar, event, before, isWanted);
      if (hasSignedOut()) return eventId ? calendar.remove(eventId, event) : undefined;
      dispatch(bookingSeen({ bookingId: booking.id, eventId, event }));
    }
  };
}

/** Makes this device's events match the account's upcoming bookings, and gives the wanted ones an event. */
export function syncCalendar(wantedIds: string[] = []): AppThunk {
  return async (dispatch, _getState, { calendar }) => {
    if (calendar && (await calendar.hasAccess()))
      await inTurn(() => dispatch(reconcile(calendar, wantedIds)));
  };
}
