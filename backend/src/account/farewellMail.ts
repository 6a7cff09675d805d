import { and, eq, gt, gte } from "drizzle-orm";
import type { StudioTx } from "../db/studioTransaction";
import { users } from "../db/tables/accounts";
import { bookings, isActiveBooking } from "../db/tables/bookings";
import { clients } from "../db/tables/clients";
import { sessions } from "../db/tables/schedule";
import { defineJob } from "../platform/jobs";
import { MailRejected } from "../platform/mail";

/** A job of its own, because the studio's outbox is deleted with the studio. */
export const farewellMail = defineJob<{ to: string; studioName: string }>({
  name: "farewellMail",
  async run({ mailer }, { to, studioName }) {
    try {
      await mailer.send({
        to,
        subject: `${studioName} has left Studiolo`,
        text: [
          `${studioName} no longer uses Studiolo, so your bookings and passes there are gone from the app.`,
          "Please ask the studio whether your upcoming bookings still stand.",
        ].join("\n\n"),
      });
    } catch (error) {
      if (!(error instanceof MailRejected)) throw error;
    }
  },
});

/** For every account that has a booking to come. */
export async function queueFarewells({ db, studio, today, now }: StudioTx): Promise<void> {
  const booked = await db
    .selectDistinct({ to: users.email })
    .from(sessions)
    .innerJoin(bookings, and(eq(bookings.sessionId, sessions.id), isActiveBooking))
    .innerJoin(clients, eq(clients.id, bookings.clientId))
    .innerJoin(users, eq(users.id, clients.userId))
    .where(and(eq(sessions.studioId, studio.id), gte(sessions.date, today), gt(sessions.start, now)));
  await farewellMail.enqueue(
    db,
    booked.map(({ to }) => ({ to, studioName: studio.name })),
  );
}
