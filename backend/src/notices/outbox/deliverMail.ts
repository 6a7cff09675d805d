import { MailRejected, type Mail } from "../../platform/mail";
import type { Runtime } from "../../platform/runtime";
import type { Settings } from "../../platform/settings";
import { deliveryJob, type SendResult } from "./deliveryJob";
import { noticeLink } from "./noticeLink";
import type { Delivery } from "./outbox";

type Letter = Omit<Mail, "to">;

function letterOf(settings: Settings, { studio, notice, content }: Delivery<Letter>): Letter {
  if (!notice) return content;
  const link = notice.hasAccount ? noticeLink(settings, notice) : `${settings.publicUrl}/s/${studio.slug}`;
  return { subject: `${studio.name}: ${notice.title}`, text: `${notice.body}\n\n${studio.name}\n${link}` };
}

export async function sendMail({ mailer, log }: Runtime, mail: Mail): Promise<SendResult> {
  try {
    await mailer.send(mail);
    return "sent";
  } catch (error) {
    if (!(error instanceof MailRejected)) throw error;
    log.warn({ err: error }, "mail refused for good");
    return "refused";
  }
}

export const deliverMail = deliveryJob<Letter>("mail", (runtime, delivery) =>
  sendMail(runtime, { ...letterOf(runtime.settings, delivery), to: delivery.address }),
);
