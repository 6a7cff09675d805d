import { deadlineText } from "@studiolo/contract/bookings/wording";
import { durationText } from "@studiolo/contract/wording";
import type { UnbilledBooking } from "../../bookings/myBookings";
import type { Mail } from "../../platform/mail";
import { sessionText } from "../../sessions/findSession";
import { bookingEvent, eventFileName } from "../bookingEvent";
import { zoneSentence } from "../offer/wording";
import type { Site } from "../web/enterSite";
import { bookingHeadlines } from "./ManagePage";

export function confirmationMail(site: Site, to: string, booking: UnbilledBooking, path: string): Mail {
  const { studio, words, text, runtime } = site;
  const { session } = booking;
  const news = bookingHeadlines[booking.status];
  const facts = [
    sessionText(site, session),
    `For: ${booking.clientName}`,
    `${words.Trainer}: ${session.trainerName}`,
    `Length: ${durationText(session.durationMin)}`,
  ];
  const paragraphs = [
    `${news} at ${studio.name}.`,
    facts.join("\n"),
    text.address,
    `${deadlineText(session.start, site.studio, site.now)} ${zoneSentence(studio.timeZone)}`,
    `Manage this booking:\n${runtime.settings.publicUrl}${path}`,
    "Open the attached file to put it in your calendar, with an alert an hour before.",
  ];
  const content = bookingEvent(site, booking, text.address);
  return {
    to,
    subject: `${studio.name}: ${news} for ${sessionText(site, session)}`,
    text: paragraphs.filter(Boolean).join("\n\n"),
    attachments: [{ filename: eventFileName, contentType: "text/calendar; charset=utf-8", content }],
  };
}
