import moment from "moment-timezone";

/** A UTC instant as `toISOString` writes it, so that instants compare as strings. */
export type Instant = string;
/** A calendar day in the studio's zone, `YYYY-MM-DD`. */
export type Day = string;
/** A time on the studio's wall clock, `HH:mm`. */
export type WallTime = string;

export interface DayRange {
  from: Day;
  to: Day;
}

const dayFormat = "YYYY-MM-DD";
const minuteMs = 60_000;
const dayMinutes = 24 * 60;

// These have summer time, but PostgreSQL reads the names as fixed offsets.
const ambiguousZones = ["CET", "EET", "MET", "WET"];

export function isTimeZone(name: string): boolean {
  return moment.tz.zone(name)?.name === name && !ambiguousZones.includes(name);
}

/** A skipped wall time moves forward by the gap; a repeated one takes its first occurrence. */
export function toInstant(day: Day, time: WallTime, zone: string): Instant {
  const wallMs = Date.parse(`${day}T${time}Z`);
  return new Date(wallMs + (moment.tz.zone(zone)?.parse(wallMs) ?? 0) * minuteMs).toISOString();
}

/** Every request needs this, and building a moment for it costs many times as much. */
function onWallClock(instant: Instant, zone: string): string {
  const ms = Date.parse(instant);
  return new Date(ms - (moment.tz.zone(zone)?.utcOffset(ms) ?? 0) * minuteMs).toISOString();
}

export function dayOf(instant: Instant, zone: string): Day {
  return onWallClock(instant, zone).slice(0, 10);
}

export function timeOf(instant: Instant, zone: string): WallTime {
  return onWallClock(instant, zone).slice(11, 16);
}

export function addMinutes(instant: Instant, minutes: number): Instant {
  return new Date(Date.parse(instant) + minutes * minuteMs).toISOString();
}

export function minutesBetween(from: Instant, to: Instant): number {
  return (Date.parse(to) - Date.parse(from)) / minuteMs;
}

/** Days carry no zone, so their arithmetic runs in UTC, where every day has 24 hours. */
export function calendarDay(day: Day): moment.Moment {
  return moment.utc(Date.parse(day));
}

export function addDays(day: Day, days: number): Day {
  return addMinutes(day, days * dayMinutes).slice(0, 10);
}

/** Takes a short month's last day where the day of the month does not exist. */
export function addMonths(day: Day, months: number): Day {
  return calendarDay(day).add(months, "months").format(dayFormat);
}

export function daysBetween(from: Day, to: Day): number {
  return minutesBetween(from, to) / dayMinutes;
}

export function eachDay({ from, to }: DayRange): Day[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, offset) => addDays(from, offset));
}

/** 1 is Monday, 7 is Sunday. */
export function weekdayOf(day: Day): number {
  return calendarDay(day).isoWeekday();
}

export function weekOf(day: Day): DayRange {
  const from = addDays(day, 1 - weekdayOf(day));
  return { from, to: addDays(from, 6) };
}

/** Takes a day or a `YYYY-MM` month. */
export function monthOf(dayOrMonth: string): DayRange {
  const from = `${dayOrMonth.slice(0, 7)}-01`;
  return { from, to: addDays(addMonths(from, 1), -1) };
}
