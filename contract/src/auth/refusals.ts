import { waitText, type Wait } from "../commonRefusals";
import { refusalRule } from "../refusalRule";

export const authRefusals = {
  wrong_code: refusalRule(401, "This code is wrong, has expired or was already used.", "code"),
  wrong_code_last_try: refusalRule<Wait>(
    401,
    (wait) => `This code is wrong, and that was the last try. Wait ${waitText(wait)}.`,
    "code",
  ),
  locked_out: refusalRule<Wait>(429, (wait) => `Too many wrong codes. Try again in ${waitText(wait)}.`),
  chat_not_linked: refusalRule(409, "This chat has no account yet. Confirm an e-mail once to link it."),
  mail_unavailable: refusalRule(503, "We could not send the e-mail just now. Try again in a moment."),
};
