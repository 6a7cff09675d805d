import type { Mail } from "../backend/src/platform/mail";
import { apiClient } from "./apiClient";
import type { Me } from "@studiolo/contract/auth/routes";

/** What the stand-in mailbox holds for an address, newest first. */
export async function mailTo(url: string, email: string): Promise<Mail[]> {
  const response = await fetch(`${url}/dev/mailbox.json?to=${encodeURIComponent(email)}`);
  return (await response.json()) as Mail[];
}

export async function newestCode(url: string, email: string): Promise<string> {
  const codes = (await mailTo(url, email)).flatMap((mail) => /^\d{6}/.exec(mail.subject) ?? []);
  return codes[0] ?? "";
}

/** The real sign-in, with the code read from the stand-in mailbox. */
export async function signInByMailbox(url: string, email: string): Promise<{ token: string; user: Me }> {
  const visitor = apiClient({ url });
  await visitor.sendCode({ email });
  return visitor.verifyCode({ email, code: await newestCode(url, email) });
}
