import { refusalRule } from "./refusalRule";
import { countText } from "./wording";

export interface Wait {
  retryAfterSeconds: number;
}

export function waitText({ retryAfterSeconds }: Wait): string {
  const minutes = Math.ceil(retryAfterSeconds / 60);
  return minutes > 90 ? countText(Math.ceil(minutes / 60), "hour") : countText(minutes, "minute");
}

export const commonRefusals = {
  invalid: refusalRule<{ fields: Record<string, string> }>(400, ({ fields }) =>
    Object.entries(fields)
      .map(([field, problem]) => `${field}: ${problem}`)
      .join("; "),
  ),
  malformed: refusalRule(400, "The request could not be read. Send well-formed JSON or form data."),
  signed_out: refusalRule(401, "Sign in to continue."),
  forbidden: refusalRule(403, "Your role in this studio does not allow this."),
  confirm_by_email: refusalRule(403, "Confirm by e-mail to open this."),
  not_found: refusalRule<{ what: string }>(404, ({ what }) => `This ${what} was not found.`),
  key_reused: refusalRule(409, "This Idempotency-Key was already used for a different request."),
  too_large: refusalRule<{ limit: string }>(413, ({ limit }) => `This is larger than the limit of ${limit}.`),
  too_many_requests: refusalRule<Wait & { limit: string }>(
    429,
    (details) => `The limit of ${details.limit} is reached. Try again in ${waitText(details)}.`,
  ),
};
