import { refusalRule } from "../refusalRule";
import { dailyMailLimits, type LimitedMail } from "./mailLimits";

const limited = { typed: "e-mails to unconfirmed addresses", invitation: "invitations" };

export const noticesRefusals = {
  mail_limit_reached: refusalRule<{ kind: LimitedMail }>(
    409,
    ({ kind }) =>
      `The limit of ${dailyMailLimits[kind]} ${limited[kind]} a day is reached. Try again tomorrow.`,
  ),
};
