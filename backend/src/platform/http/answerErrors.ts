import type { Wait } from "@studiolo/contract/commonRefusals";
import { Refusal, type ErrorBody } from "@studiolo/contract/Refusal";
import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";

const broken: ErrorBody = { code: "broken", message: "Something went wrong on our side. Try again." };

function asRefusal(error: unknown): Refusal | null {
  if (error instanceof Refusal) return error;
  // Express marks what it could not read, such as a broken percent escape in the path.
  const status = (error as { status?: number } | null)?.status;
  if (status === 404) return new Refusal("not_found", { what: "address" });
  return status === 400 ? new Refusal("malformed") : null;
}

export function answerErrors(log: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const refusal = asRefusal(error);
    if (!refusal)
      log.error({ err: error, method: request.method, route: request.route?.path }, "request failed");
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (refusal?.status === 429)
      response.set("Retry-After", String((refusal.details as Wait).retryAfterSeconds));
    response.status(refusal?.status ?? 500).json(refusal?.toBody(response.locals.words) ?? broken);
  };
}
