import {
  EntityTypes,
  ExpoCalendarEvent,
  getCalendarPermissions,
  getCalendars,
  getDefaultCalendarSync,
  requestCalendarPermissions,
  type ExpoCalendar,
} from "expo-calendar";
import { Platform } from "react-native";
import type { CalendarEvent, DeviceCalendar } from "./services";

async function ownCalendar(): Promise<ExpoCalendar | undefined> {
  const writable = (await getCalendars(EntityTypes.EVENT)).filter((one) => one.allowsModifications);
  if (Platform.OS === "ios" && writable.length > 0) return getDefaultCalendarSync();
  // Android has no default calendar.
  const visible = writable.filter((one) => one.isVisible);
  return visible.find((one) => one.isPrimary) ?? visible[0] ?? writable[0];
}

type EventDetails = Pick<CalendarEvent, "title" | "notes" | "timeZone"> & { startDate: Date; endDate: Date };

function detailsOf({ title, notes, timeZone, start, end }: CalendarEvent): EventDetails {
  return { title, notes, timeZone, startDate: new Date(start), endDate: new Date(end) };
}

/** The library throws for an event that was deleted by hand. */
function findEvent(eventId: string): Promise<ExpoCalendarEvent | undefined> {
  return ExpoCalendarEvent.get(eventId).catch(() => undefined);
}

export const calendar: DeviceCalendar | undefined = {
  hasAccess: async () => (await getCalendarPermissions()).granted,
  askForAccess: async () => (await requestCalendarPermissions()).granted,
  async add(event) {
    const target = await ownCalendar();
    if (!target) return null;
    const details = detailsOf(event);
    // An earlier install, or another device that shares the calendar, may have made it already.
    const nearby = await target.listEvents(details.startDate, details.endDate);
    const existing = nearby.find(({ notes }) => notes === event.notes);
    const alarms = [{ relativeOffset: -event.alertMin }];
    return (existing ?? (await target.createEvent({ ...details, alarms }))).id;
  },
  async change(eventId, event) {
    const existing = await findEvent(eventId);
    await existing?.update(detailsOf(event));
    return existing !== undefined;
  },
  async remove(eventId) {
    await (await findEvent(eventId))?.delete();
  },
};
