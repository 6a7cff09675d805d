import nodemailer from "nodemailer";
import { MailRejected, type Mailer } from "./mail";
import type { MailSettings } from "./settings";

const timeoutMs = 15_000;
const loopbackHost = /^(localhost|127(\.\d+){3}|\[::1\])$/;

// Many servers report a missing login (RFC 4954) or a refused relay (RFC 3463) only at the recipient.
const refusesTheSender = /^(530|5\d\d[ -]5\.7\.)/;

/** A 5xx to the login or the sender is the operator's to mend, and the mail should wait for that. */
function isRejection(error: unknown): boolean {
  const { response = "", command } = error as { response?: string; command?: string };
  const isAboutThisMail = command === "DATA" || (command === "RCPT TO" && !refusesTheSender.test(response));
  return response.startsWith("5") && isAboutThisMail;
}

export function smtpMailer({ smtpUrl, mailFrom }: MailSettings): Mailer {
  const url = new URL(smtpUrl);
  const secure = url.protocol === "smtps:" || url.port === "465";
  const login = { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) };
  const transport = nodemailer.createTransport({
    host: url.hostname.replace(/^\[|\]$/g, ""),
    port: url.port ? Number(url.port) : undefined,
    auth: login.user ? login : undefined,
    secure,
    requireTLS: !loopbackHost.test(url.hostname),
    ignoreTLS: loopbackHost.test(url.hostname),
    pool: true,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
    dnsTimeout: timeoutMs,
  });
  return {
    async send({ to, ...message }) {
      try {
        // An address object, as a string with a comma in it would reach several people.
        await transport.sendMail({ ...message, from: mailFrom, to: { name: "", address: to } });
      } catch (error) {
        throw isRejection(error)
          ? new MailRejected("The mail server refused the message", { cause: error })
          : error;
      }
    },
  };
}
