import { z } from "zod";
import { id } from "../values";

/** `byMail` marks what a person must not miss while the app is closed. */
export const noticeKinds = {
  // For staff
  new_booking: { byMail: false },
  client_cancelled: { byMail: false },
  cannot_come: { byMail: false },
  new_message: { byMail: false },
  new_enquiry: { byMail: false },
  new_request: { byMail: false },
  request_decided: { byMail: false },
  new_review: { byMail: false },
  schedule_changed: { byMail: false },
  pass_bought: { byMail: false },
  // For clients
  booking_confirmed: { byMail: false },
  booking_cancelled: { byMail: true },
  booking_moved: { byMail: true },
  enrolled: { byMail: false },
  waitlist_promoted: { byMail: true },
  waitlist_closed: { byMail: false },
  session_cancelled: { byMail: true },
  session_changed: { byMail: true },
  studio_closed: { byMail: true },
  reply: { byMail: false },
  pass_changed: { byMail: false },
  pass_ending: { byMail: false },
  reminder: { byMail: false },
} as const;
export type NoticeKind = keyof typeof noticeKinds;

/** What a tap on the notice opens. */
export const noticeSubject = z.object({
  type: z.enum(["booking", "session", "conversation", "request", "review", "pass"]),
  id,
});
export type NoticeSubject = z.infer<typeof noticeSubject>;
