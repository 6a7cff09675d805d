import { invalidField, Refusal } from "@studiolo/contract/Refusal";
import { MailRejected } from "../platform/mail";
import { spendQuota } from "../platform/quotas";
import type { Runtime } from "../platform/runtime";
import { codeLifetimeMin, issueCode } from "./codes";

async function mailCode({ mailer, log }: Runtime, email: string, code: string): Promise<void> {
  try {
    await mailer.send({
      to: email,
      subject: `${code} is your Studiolo code`,
      text: [
        `Your Studiolo code is ${code}.`,
        `It works once, for ${codeLifetimeMin} minutes. If you did not ask for it, ignore this message.`,
      ].join("\n\n"),
    });
  } catch (error) {
    if (error instanceof MailRejected) throw invalidField("email", "This address does not accept mail");
    log.error({ err: error }, "sign-in code not sent");
    throw new Refusal("mail_unavailable");
  }
}

/** Never looks at accounts, so the reply cannot show whether one exists. */
export async function sendEmailCode(runtime: Runtime, email: string, networkAddress: string): Promise<void> {
  await spendQuota(runtime, "codesPerNetwork", networkAddress);
  await spendQuota(runtime, "codesPerAddress", email);
  await spendQuota(runtime, "codesPerAddressDaily", email);
  await issueCode(runtime, email, (code) => mailCode(runtime, email, code));
}
