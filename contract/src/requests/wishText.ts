import { timeOffText } from "../availability/timeOffText";
import type { Words } from "../vocabulary";
import { dayText, momentText } from "../wording";
import type { ChangeRequest, Wish } from "./shapes";

/** "Change a class" */
export function wishTitle(wish: Wish, words: Words): string {
  switch (wish.kind) {
    case "create":
      return `New ${wish.draft.repeat ? words.sessions : words.session}`;
    case "edit":
      return `Change ${wish.scope === "following" ? words.sessions : words.aSession}`;
    case "cancel":
      return `Cancel ${wish.scope === "following" ? words.sessions : words.aSession}`;
    case "time_off":
      return "Time off";
  }
}

/** "Change a class: Wed 3 Mar, 18:00" */
export function wishText({ wish, before }: ChangeRequest, words: Words, zone: string): string {
  const title = wishTitle(wish, words);
  if (wish.kind === "time_off") return `${title}: ${timeOffText(wish.timeOff)}`;
  if (wish.kind === "create") {
    const { date, time, repeat } = wish.draft;
    return `${title}${repeat ? " from" : ":"} ${dayText(date)}, ${time}`;
  }
  return before
    ? `${title}${wish.scope === "following" ? " from" : ":"} ${momentText(before.start, zone)}`
    : title;
}
