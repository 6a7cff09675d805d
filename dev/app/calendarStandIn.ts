import { momentText } from "@studiolo/contract/wording";
import { newId } from "../../frontend/src/device/newId";
import type { CalendarEvent, DeviceCalendar } from "../../frontend/src/device/services";
import { systemPrompt, systemStrip } from "./systemPrompt";

interface StoredCalendar {
  isAllowed?: boolean;
  events: Record<string, CalendarEvent>;
}

const storageKey = "stand-in.calendar";

function lineFor({ title, start, timeZone, alertMin }: CalendarEvent): HTMLElement {
  const line = document.createElement("div");
  line.dataset.testid = "calendar-event";
  line.textContent = `${title}, ${momentText(start, timeZone)}, alert ${alertMin} minutes before`;
  return line;
}

/** A calendar in the browser's storage, listed above the app while it has events. */
export function calendarStandIn(): DeviceCalendar {
  const stored = JSON.parse(localStorage.getItem(storageKey) ?? '{ "events": {} }') as StoredCalendar;
  let list: HTMLDetailsElement | undefined;

  function saveAndShow(): void {
    localStorage.setItem(storageKey, JSON.stringify(stored));
    const events = Object.values(stored.events);
    const summary = document.createElement("summary");
    summary.textContent = `Stand-in calendar (${events.length})`;
    list ??= systemStrip("details", "calendar-stand-in");
    list.hidden = events.length === 0;
    list.replaceChildren(summary, ...events.map(lineFor));
  }

  if (stored.isAllowed) saveAndShow();
  return {
    hasAccess: async () => stored.isAllowed === true,
    async askForAccess() {
      const question = "Stand-in calendar: let Studiolo use it?";
      stored.isAllowed ||= (await systemPrompt("calendar-prompt", question, ["Allow", "Deny"])) === "Allow";
      return stored.isAllowed;
    },
    async add(event) {
      const eventId = newId();
      stored.events[eventId] = event;
      saveAndShow();
      return eventId;
    },
    async change(eventId, event) {
      if (!stored.events[eventId]) return false;
      stored.events[eventId] = event;
      saveAndShow();
      return true;
    },
    async remove(eventId) {
      delete stored.events[eventId];
      saveAndShow();
    },
  };
}
