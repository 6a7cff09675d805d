import type { DeviceCalendar } from "./services";

/** A browser cannot reach a calendar, so a booking is offered as an `.ics` file instead. */
export const calendar: DeviceCalendar | undefined = undefined;
