import type { NewStaffMember } from "@studiolo/contract/staff/routes";
import type { StudioTx } from "../db/studioTransaction";
import { queueMail } from "../notices/queueMail";

/** False past the studio's daily limit. The mail holds no secret: the seat goes to whoever proves the address. */
export function mailInvitation(tx: StudioTx, { email, name, role }: NewStaffMember): Promise<boolean> {
  const { studio, words, runtime } = tx;
  const paragraphs = [
    `Hello ${name},`,
    `${studio.name} has added you to its team on Studiolo as a ${role === "manager" ? role : words.trainer}.`,
    `Open ${runtime.settings.publicUrl}/app and sign in with ${email}. You need no password.`,
    "If you do not know this studio, you can ignore this message.",
  ];
  const mail = { to: email, subject: `Join ${studio.name} on Studiolo`, text: paragraphs.join("\n\n") };
  return queueMail(tx, mail, "invitation");
}
