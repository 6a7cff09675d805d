import { isUnmarked } from "@studiolo/contract/bookings/routes";
import { deadlineText } from "@studiolo/contract/bookings/wording";
import { durationText } from "@studiolo/contract/wording";
import { sql } from "drizzle-orm";
import type { UnbilledBooking } from "../../bookings/myBookings";
import { presentBooking } from "../../bookings/presentBooking";
import { arg } from "../../db/prepared";
import { loadStudio, studioContext, type StudioContext } from "../../db/studioContext";
import { type StudioTx } from "../../db/studioTransaction";
import { deliveries } from "../../db/tables/notices";
import { sendMail } from "../../notices/outbox/deliverMail";
import { deliveryJob } from "../../notices/outbox/deliveryJob";
import { outboxStatement } from "../../notices/outbox/outboxStatement";
import type { ClientActor } from "../../platform/actor";
import type { Mail } from "../../platform/mail";
import { sessionText } from "../../sessions/findSession";
import { bookingEvent, eventFileName } from "../bookingEvent";
import { zoneSentence } from "../offer/wording";
import { getWebsite } from "../websiteText";
import { bookingPath } from "./bookingLink";
import { bookingHeadlines } from "./ManagePage";

interface MadeBooking {
  studioId: string;
  bookingId: string;
  userId: string;
}

const insertRow = outboxStatement(sql`
  insert into ${deliveries} (studio_id, channel, address, content)
  values (${arg("studioId")}, 'confirmation', ${arg("email")}, ${arg("content")})
  returning array[channel] as channels`);

/** The mail is written as it leaves the outbox, so that the visitor does not wait for its calendar file. */
export function queueConfirmation(tx: StudioTx, { userId, email }: ClientActor, bookingId: string): void {
  const made: MadeBooking = { studioId: tx.studio.id, bookingId, userId };
  void insertRow(tx, { email, content: JSON.stringify(made) });
}

function letterOf(
  context: StudioContext,
  account: { id: string; email: string },
  booking: UnbilledBooking,
  address: string | null,
): Mail {
  const { studio, words, now, runtime } = context;
  const { session } = booking;
  const news = bookingHeadlines[booking.status];
  const facts = [
    sessionText(context, session),
    `For: ${booking.clientName}`,
    `${words.Trainer}: ${session.trainerName}`,
    `Length: ${durationText(session.durationMin)}`,
  ];
  const paragraphs = [
    `${news} at ${studio.name}.`,
    facts.join("\n"),
    address,
    `${deadlineText(session.start, studio, now)} ${zoneSentence(studio.timeZone)}`,
    `Manage this booking:\n${runtime.settings.publicUrl}${bookingPath(context, booking.id, account.id)}`,
    "Open the attached file to put it in your calendar, with an alert an hour before.",
  ];
  const content = bookingEvent(context, booking, address);
  return {
    to: account.email,
    subject: `${studio.name}: ${news} for ${sessionText(context, session)}`,
    text: paragraphs.filter(Boolean).join("\n\n"),
    attachments: [{ filename: eventFileName, contentType: "text/calendar; charset=utf-8", content }],
  };
}

export const deliverConfirmations = deliveryJob<MadeBooking>("confirmation", async (runtime, delivery) => {
  const { address: email, content: made } = delivery;
  const booking = made && (await presentBooking(runtime.db, made));
  if (!booking || !isUnmarked(booking.status)) return "outdated";

  const context = studioContext(runtime, (await loadStudio(runtime.db, made.studioId)).studio);
  const { address } = await getWebsite(context);
  return sendMail(runtime, letterOf(context, { id: made.userId, email }, booking, address));
});
