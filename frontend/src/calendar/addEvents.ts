import { Linking, Platform } from "react-native";
import type { AppThunk } from "../store/thunk";
import { syncCalendar } from "./syncCalendar";

export interface CalendarHint {
  text: string;
  action?: { label: string; onPress(): unknown };
}

const denied: CalendarHint = {
  text: "Your booking stands. To see it in your calendar too, allow calendar access in your phone’s settings.",
  action: Platform.OS === "web" ? undefined : { label: "Settings", onPress: () => Linking.openSettings() },
};

const noCalendar: CalendarHint = {
  text: "Your booking stands, but this phone has no calendar to add it to. Set one up in its calendar app.",
};

/** Asks for access if it has to. Resolves to a hint where the events could not be made. */
export function addEvents(bookingIds: string[]): AppThunk<Promise<CalendarHint | undefined>> {
  return async (dispatch, getState, { calendar }) => {
    if (!(await calendar?.askForAccess())) return denied;
    await dispatch(syncCalendar(bookingIds));
    const { bookings } = getState().calendar;
    return bookingIds.some((id) => bookings[id]?.eventId === null) ? noCalendar : undefined;
  };
}
