import { expect, onTestFinished, test } from "vitest";
import { startLocalSmtp } from "../../../dev/localSmtp";
import { MailRejected } from "./mail";
import { smtpMailer } from "./smtpMailer";

const mail = { to: "clara@example.com", subject: "Hello\r\nBcc: eve@example.com", text: "Your code" };

async function mailerAnswering(responseCode, text = "No") {
  const refusal = responseCode && Object.assign(new Error(text), { responseCode });
  const smtp = await startLocalSmtp({ onRcptTo: (_address, _session, done) => done(refusal) });
  onTestFinished(smtp.stop);
  return { smtp, mailer: smtpMailer({ smtpUrl: smtp.url, mailFrom: "hello@example.com" }) };
}

test("mail reaches one person, and a line break in the subject makes no header", async () => {
  const { smtp, mailer } = await mailerAnswering(undefined);
  await mailer.send(mail);
  expect(smtp.received).toMatchObject([{ to: ["clara@example.com"] }]);
  expect(smtp.received[0].raw).not.toMatch(/^Bcc:/m);
});

test("a 5xx is final and a 4xx is not", async () => {
  await expect((await mailerAnswering(550)).mailer.send(mail)).rejects.toBeInstanceOf(MailRejected);
  await expect((await mailerAnswering(450)).mailer.send(mail)).rejects.not.toBeInstanceOf(MailRejected);
});

test.each([
  [530, "Authentication required"],
  [554, "5.7.1 Relay access denied"],
])("%i %s is no fault of the recipient, so it is not final", async (responseCode, text) => {
  const { mailer } = await mailerAnswering(responseCode, text);
  await expect(mailer.send(mail)).rejects.toMatchObject({ responseCode, command: "RCPT TO" });
});

test("a server that takes one message for each connection gets them all", async () => {
  const tooMany = Object.assign(new Error("Too many messages"), { responseCode: 421 });
  const smtp = await startLocalSmtp({
    onMailFrom: (_address, session, done) => done(session.transaction > 1 ? tooMany : undefined),
  });
  onTestFinished(smtp.stop);
  const mailer = smtpMailer({ smtpUrl: smtp.url, mailFrom: "hello@example.com" });
  await Promise.all([mail, mail, mail].map(mailer.send));
  for (const next of [mail, mail]) await mailer.send(next);
  expect(smtp.received).toHaveLength(5);
});
