import type { Route } from "@studiolo/contract/route";
import type { Failure } from "./failure";

interface Attempt {
  idempotencyKey: string;
  end(failure: Failure | undefined): void;
}

let attemptCount = 0;
const lastSavedAttempts = new Map<string, number>();

/**
 * A request whose outcome is unknown keeps its key, so that retrying it never acts twice.
 * Once a later write to its route or topics is saved, which may have undone it, the same request is meant anew.
 */
export function requestKeys(
  { method, path, topics }: Route,
  newKey: () => string,
): (request: object) => Attempt {
  const subjects = [`${method} ${path}`, ...topics];
  const unanswered = new Map<string, { idempotencyKey: string; attempt: number }>();
  const lastSaved = (subject: string): number => lastSavedAttempts.get(subject) ?? 0;

  return (request) => {
    const fingerprint = JSON.stringify(request);
    const earlier = unanswered.get(fingerprint);
    const isRetry = earlier && subjects.every((subject) => lastSaved(subject) < earlier.attempt);
    const idempotencyKey = isRetry ? earlier.idempotencyKey : newKey();
    const attempt = ++attemptCount;
    unanswered.set(fingerprint, { idempotencyKey, attempt });
    return {
      idempotencyKey,
      end(failure) {
        const isAnswered = !failure || failure.kind === "refused";
        if (isAnswered && unanswered.get(fingerprint)?.attempt === attempt) unanswered.delete(fingerprint);
        if (failure) return;
        for (const subject of subjects) lastSavedAttempts.set(subject, Math.max(lastSaved(subject), attempt));
      },
    };
  };
}
