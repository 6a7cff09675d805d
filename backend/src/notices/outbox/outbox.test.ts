import { randomUUID } from "node:crypto";
import { sql } from "drizzle-orm";
import { afterAll, expect, test, vi } from "vitest";
import { startLocalSmtp } from "../../../../dev/localSmtp";
import { outboxOf, tellClients } from "../../../../test/support/outbox";
import { testServer } from "../../../../test/support/testServer";
import { deliveries } from "../../db/tables/notices";
import { createLog } from "../../platform/log";
import { smtpMailer } from "../../platform/smtpMailer";
import { deliverMail } from "./deliverMail";

let answerRecipient = async (): Promise<number | undefined> => undefined;
const smtp = await startLocalSmtp({
  async onRcptTo(_address, _session, done) {
    const responseCode = await answerRecipient();
    done(responseCode ? Object.assign(new Error("No"), { responseCode }) : undefined);
  },
});
afterAll(() => smtp.stop());

const server = testServer({ log: createLog({ write: () => undefined }) });
const subjectsTo = ({ email }) =>
  smtp.received.filter(({ to }) => to.includes(email)).map(({ raw }) => /^Subject: (.*)/m.exec(raw)[1]);

/** People sign in through the stand-in mailbox; from then on mail goes through the real SMTP mailer. */
async function sceneWithSmtp({ onTestFinished }, answer) {
  const studio = await server.openStudio();
  const client = await studio.addClient("Clara Brandt");
  const { send } = smtpMailer({ smtpUrl: smtp.url, mailFrom: "hello@example.com" });
  const bySmtp = vi.spyOn(server.runtime.mailer, "send").mockImplementation(send);
  onTestFinished(() => bySmtp.mockRestore());
  answerRecipient = answer;
  return { studio, client };
}

test("with SMTP down writes succeed, and their mail arrives once and in order after recovery", async (context) => {
  const { studio, client } = await sceneWithSmtp(context, async () => 451);
  const { id: bookingId } = await client.bookSession({ sessionId: (await studio.addSession()).id });
  await studio.manager.updateBooking({ bookingId, status: "cancelled" });
  await expect.poll(async () => (await outboxOf(server, studio))[0].attempts).toBeGreaterThan(1);
  await tellClients(server, studio, [client.clientId]);
  expect(subjectsTo(client)).toEqual([]);

  answerRecipient = async () => undefined;
  await expect.poll(() => outboxOf(server, studio)).toMatchObject([{ outcome: "sent" }, { outcome: "sent" }]);
  expect(subjectsTo(client)).toEqual(["Lotus Yoga: Booking cancelled", "Lotus Yoga: Class cancelled"]);
});

test("an address that the mail server refuses for good is tried once", async (context) => {
  const { studio, client } = await sceneWithSmtp(context, async () => 550);
  await tellClients(server, studio, [client.clientId]);
  await expect.poll(() => outboxOf(server, studio)).toMatchObject([{ outcome: "refused", attempts: 1 }]);
});

test("a mail server that hangs holds up neither bookings nor push", async (context) => {
  let recover;
  const stall = new Promise<undefined>((resolve) => (recover = resolve));
  const { studio, client } = await sceneWithSmtp(context, () => stall);
  // More writes than there are workers.
  for (let number = 0; number < 12; number++) {
    const card = await studio.manager.createClient({
      name: `Client ${number}`,
      email: `${number}@example.com`,
    });
    await tellClients(server, studio, [card.id]);
  }
  await studio.manager.savePushToken({ token: randomUUID() });
  await client.bookSession({ sessionId: (await studio.addSession()).id });
  await expect.poll(() => server.pushesTo(studio.manager)).toMatchObject([{ title: "New booking" }]);
  const mailOutcomes = async () =>
    (await outboxOf(server, studio))
      .filter(({ channel }) => channel === "mail")
      .map(({ outcome }) => outcome);
  expect(await mailOutcomes()).toEqual(Array(12).fill(null));

  recover();
  await expect.poll(mailOutcomes).toEqual(Array(12).fill("sent"));
});

test("the sweep sends what a killed process had claimed, and drops what has waited two days", async (context) => {
  const { studio, client } = await sceneWithSmtp(context, async () => undefined);
  const row = (subject, times) => ({
    studioId: studio.id,
    channel: "mail",
    address: client.email,
    content: { subject, text: "Hello" },
    attempts: 1,
    ...times,
  });
  const [past, future] = [sql`now() - interval '1 second'`, sql`now() + interval '1 hour'`];
  await server.runtime.db
    .insert(deliveries)
    .values([
      row("Abandoned", { dueAt: past }),
      row("Under way", { dueAt: future }),
      row("Old", { expiresAt: past }),
    ]);
  await deliverMail.run(server.runtime);
  await expect
    .poll(() => outboxOf(server, studio))
    .toMatchObject([{ outcome: "sent", content: null }, { outcome: null }, { outcome: "outdated" }]);
  expect(subjectsTo(client)).toEqual(["Abandoned"]);
});
