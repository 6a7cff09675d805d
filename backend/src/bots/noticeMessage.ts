import { noticeLink } from "../notices/outbox/noticeLink";
import type { OutgoingNotice } from "../notices/outbox/outbox";
import type { Settings } from "../platform/settings";
import { buttonFor } from "./answerPress";
import type { BotMessage } from "./messengers/Messenger";

// Even in characters of two units each, this leaves room for the rest within Telegram's 4,096.
const longestBody = 1500;

export function noticeMessage(settings: Settings, studioName: string, notice: OutgoingNotice): BotMessage {
  const characters = [...notice.body];
  const body =
    characters.length > longestBody ? `${characters.slice(0, longestBody).join("")}…` : notice.body;
  return {
    text: `${notice.title}\n${body}\n\n${studioName}: ${noticeLink(settings, notice)}`,
    button: notice.kind === "reminder" && notice.subject ? buttonFor("cancel", notice.subject.id) : undefined,
  };
}
