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

async function writableCalendars(): Promise<ExpoCalendar[]> {
  return (await getCalendars(EntityTypes.EVENT)).filter((one) => one.allowsModifications);
}

async function ownCalendar(): Promise<ExpoCalendar | undefined> {
  const writable = await writableCalendars();
  if (Platform.OS === "ios" && writable.length > 0) return getDefaultCalendarSync();
  // Android has no default calendar.
  const visible = writable.filter((one) => one.isVisible);
  return visible.find((one) => one.isPrimary) ?? visible[0] ?? writable[0];
}

type EventDetails = Pick<CalendarEvent, "title" | "notes" | "timeZone"> & { startDate: Date; endDate: Date };

function detailsOf({ title, notes, timeZone, start, end }: CalendarEvent): EventDetails {
  return { title, notes, timeZone, startDate: new Date(start), endDate: new Date(end) };
}

/** An event's notes hold its booking's link. */
async function findByNotes({ start, end, notes }: CalendarEvent): Promise<ExpoCalendarEvent | undefined> {
  const lists = (await writableCalendars()).map((one) => one.listEvents(new Date(start), new Date(end)));
  return (await Promise.all(lists)).flat().find((nearby) => nearby.notes === notes);
}

/**
 * A miss by id does not prove that the event was deleted by hand: on iOS the library hands out
 * EventKit's `calendarItemIdentifier`, but looks it up as an `eventIdentifier`.
 */
function findEvent(eventId: string, placed: CalendarEvent): Promise<ExpoCalendarEvent | undefined> {
  return ExpoCalendarEvent.get(eventId)
    .catch(() => findByNotes(placed))
    .catch(() => undefined);
}

export const calendar: DeviceCalendar | undefined = {
  hasAccess: async () => (await getCalendarPermissions()).granted,
  askForAccess: async () => (await requestCalendarPermissions()).granted,
  async add(event) {
    const target = await ownCalendar();
    if (!target) return null;
    // An earlier install, or another device that shares the calendar, may have made it already.
    const existing = await findByNotes(event);
    const alarms = [{ relativeOffset: -event.alertMin }];
    return (existing ?? (await target.createEvent({ ...detailsOf(event), alarms }))).id;
  },
  async change(eventId, event, placed) {
    const existing = await findEvent(eventId, placed);
    await existing?.update(detailsOf(event));
    return existing !== undefined;
  },
  async remove(eventId, placed) {
    await (await findEvent(eventId, placed))?.delete();
  },
};
