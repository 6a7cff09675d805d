import { calendarDay, dayOf, timeOf, type Day, type DayRange, type Instant } from "./time";

/** A list asks for the same few days hundreds of times, and formatting one is slow. */
function dayFormat(format: string): (day: Day) => string {
  const texts = new Map<Day, string>();
  return (day) => {
    const text = texts.get(day) ?? calendarDay(day).format(format);
    texts.set(day, text);
    return text;
  };
}

/** "Wed 3 Mar" */
export const dayText = dayFormat("ddd D MMM");

/** "Wednesday 3 March" */
export const longDayText = dayFormat("dddd D MMMM");

/** "3 Mar 2027" */
export const dateText = dayFormat("D MMM YYYY");

/** "3 Mar – 9 Mar 2027" */
export function rangeText({ from, to }: DayRange): string {
  return from === to ? dateText(from) : `${calendarDay(from).format("D MMM")} – ${dateText(to)}`;
}

/** "March 2027", from a day or a `YYYY-MM` month. */
export function monthText(dayOrMonth: string): string {
  return calendarDay(dayOrMonth).format("MMMM YYYY");
}

/** "Wed 3 Mar, 18:00" on the studio's wall clock. */
export function momentText(instant: Instant, zone: string): string {
  return `${dayText(dayOf(instant, zone))}, ${timeOf(instant, zone)}`;
}

/** "45 min", "2 h", "1 h 30 min" */
export function durationText(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  const rest = minutes % 60;
  if (hours === 0) return `${rest} min`;
  return rest === 0 ? `${hours} h` : `${hours} h ${rest} min`;
}

/** "1 visit", "3 visits". Hermes has no `Intl.PluralRules`. */
export function countText(count: number, one: string, many: string = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

export function capitalised(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

export function initialsOf(name: string): string {
  const firstLetters = name.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? []);
  return firstLetters.slice(0, 2).join("").toUpperCase();
}

/** "Berlin time" */
export function zoneName(timeZone: string): string {
  return `${timeZone.replace(/.*\//, "").replaceAll("_", " ")} time`;
}
