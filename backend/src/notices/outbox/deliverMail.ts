import { MailRejected, type Mail } from "../../platform/mail";
import type { Settings } from "../../platform/settings";
import { deliveryJob } from "./deliveryJob";
import { noticeLink } from "./noticeLink";
import type { Delivery } from "./outbox";

type Letter = Omit<Mail, "to">;

function letterOf(settings: Settings, { studio, notice, content }: Delivery<Letter>): Letter {
  if (!notice) return content;
  const link = notice.hasAccount ? noticeLink(settings, notice) : `${settings.publicUrl}/s/${studio.slug}`;
  return { subject: `${studio.name}: ${notice.title}`, text: `${notice.body}\n\n${studio.name}\n${link}` };
}

export const deliverMail = deliveryJob<Letter>("mail", async ({ mailer, settings }, delivery) => {
  try {
    await mailer.send({ ...letterOf(settings, delivery), to: delivery.address });
    return "sent";
  } catch (error) {
    if (error instanceof MailRejected) return "refused";
    throw error;
  }
});
