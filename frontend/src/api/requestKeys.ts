import type { Topic } from "@studiolo/contract/events";
import type { Failure } from "./failure";

interface Attempt {
  idempotencyKey: string;
  end(failure: Failure | undefined): void;
}

let attemptCount = 0;
const lastSavedAttempts = new Map<Topic, number>();

/**
 * A request whose outcome is unknown keeps its key, so that retrying it never acts twice.
 * Once a later write to its topics is saved, which may have undone it, the same request is meant anew.
 */
export function requestKeys(topics: readonly Topic[], newKey: () => string): (request: object) => Attempt {
  const unanswered = new Map<string, { idempotencyKey: string; attempt: number }>();
  const lastSaved = (topic: Topic): number => lastSavedAttempts.get(topic) ?? 0;

  return (request) => {
    const fingerprint = JSON.stringify(request);
    const earlier = unanswered.get(fingerprint);
    const isRetry = earlier && topics.every((topic) => lastSaved(topic) < earlier.attempt);
    const idempotencyKey = isRetry ? earlier.idempotencyKey : newKey();
    const attempt = ++attemptCount;
    unanswered.set(fingerprint, { idempotencyKey, attempt });
    return {
      idempotencyKey,
      end(failure) {
        const isAnswered = !failure || failure.kind === "refused";
        if (isAnswered && unanswered.get(fingerprint)?.attempt === attempt) unanswered.delete(fingerprint);
        if (failure) return;
        for (const topic of topics) lastSavedAttempts.set(topic, Math.max(lastSaved(topic), attempt));
      },
    };
  };
}
