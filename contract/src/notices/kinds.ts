import { z } from "zod";
import { id } from "../values";

/** The switches in Settings. Each covers one or more kinds. */
export const noticeGroups = [
  "new_bookings",
  "cancellations",
  "inbox",
  "schedule",
  "reviews",
  "sales",
  "confirmations",
  "changes",
  "waitlist",
  "reminders",
  "replies",
  "passes",
] as const;
export type NoticeGroup = (typeof noticeGroups)[number];

interface KindRules {
  /** Null where it cannot be switched off. */
  group: NoticeGroup | null;
  /** What a person must not miss while the app is closed. No switch stops this mail. */
  byMail: boolean;
}

export const noticeKinds = {
  // For staff
  new_booking: { group: "new_bookings", byMail: false },
  client_cancelled: { group: "cancellations", byMail: false },
  cannot_come: { group: "cancellations", byMail: false },
  new_message: { group: "inbox", byMail: false },
  new_enquiry: { group: "inbox", byMail: false },
  new_request: { group: "schedule", byMail: false },
  request_decided: { group: "schedule", byMail: false },
  schedule_changed: { group: "schedule", byMail: false },
  new_review: { group: "reviews", byMail: false },
  pass_bought: { group: "sales", byMail: false },
  bot_stopped: { group: null, byMail: true },
  // For clients
  booking_confirmed: { group: "confirmations", byMail: false },
  enrolled: { group: "confirmations", byMail: false },
  booking_cancelled: { group: "changes", byMail: true },
  booking_moved: { group: "changes", byMail: true },
  session_cancelled: { group: "changes", byMail: true },
  session_changed: { group: "changes", byMail: true },
  studio_closed: { group: "changes", byMail: true },
  waitlist_promoted: { group: "waitlist", byMail: true },
  waitlist_closed: { group: "waitlist", byMail: true },
  reminder: { group: "reminders", byMail: false },
  reply: { group: "replies", byMail: false },
  pass_changed: { group: "passes", byMail: false },
  pass_ending: { group: "passes", byMail: false },
} as const satisfies Record<string, KindRules>;
export type NoticeKind = keyof typeof noticeKinds;

/** What a tap on the notice opens. */
export const noticeSubject = z.object({
  type: z.enum(["booking", "session", "conversation", "request", "review", "pass", "bot"]),
  id,
});
export type NoticeSubject = z.infer<typeof noticeSubject>;
