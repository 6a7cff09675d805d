import { deadlineText } from "@studiolo/contract/bookings/wording";
import { Refusal } from "@studiolo/contract/Refusal";
import { durationText } from "@studiolo/contract/wording";
import { eq } from "drizzle-orm";
import { readUnbilledBooking, type UnbilledBooking } from "../../bookings/myBookings";
import { arg, prepared } from "../../db/prepared";
import type { StudioContext } from "../../db/studioContext";
import { studioTransaction, type StudioTx } from "../../db/studioTransaction";
import { users } from "../../db/tables/accounts";
import { together } from "../../db/together";
import { queueMail } from "../../notices/queueMail";
import { defineJob } from "../../platform/jobs";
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

const accountById = prepared((db) =>
  db
    .select({ id: users.id, email: users.email })
    .from(users)
    .where(eq(users.id, arg("userId"))),
);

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

async function queueLetter(tx: StudioTx, { bookingId, userId }: MadeBooking): Promise<void> {
  const [booking, [account], { address }] = await together(
    readUnbilledBooking(tx, bookingId),
    accountById(tx.db).execute({ userId }),
    getWebsite(tx),
  );
  if (!account || booking.status === "cancelled") return;
  await queueMail(tx, letterOf(tx, account, booking, address), "proved");
}

/** A job writes it, so that the visitor does not wait for the calendar file. */
export const confirmationMail = defineJob<MadeBooking>({
  name: "confirmationMail",
  async run(runtime, made) {
    try {
      await studioTransaction(runtime, { studioId: made.studioId, topics: [] }, (tx) =>
        queueLetter(tx, made),
      );
    } catch (error) {
      const isStudioDeleted = error instanceof Refusal && error.code === "not_found";
      if (!isStudioDeleted) throw error;
    }
  },
});
