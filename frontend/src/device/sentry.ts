import * as Sentry from "@sentry/react-native";
import type { CrashReporter } from "./services";

// For an error with no stack, a browser makes up a frame from the page's address, which can hold an invitation.
const scriptName = /\.(js|bundle|jsbundle)$/;

/** Keeps only what is known to be about the code. An error's own text can quote anything, so it stays behind too. */
function withoutPersonalData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { type, event_id, timestamp, platform, level, release, dist, environment, sdk, debug_meta } = event;
  const errors = event.exception?.values?.map(({ type: name, stacktrace, mechanism }) => ({
    type: name,
    stacktrace: { frames: stacktrace?.frames?.filter(({ filename = "" }) => scriptName.test(filename)) },
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  }));
  return {
    ...{ type, event_id, timestamp, platform, level, release, dist, environment, sdk, debug_meta },
    tags: event.tags,
    message: event.message,
    fingerprint: event.fingerprint,
    exception: errors && { values: errors },
    contexts: { os: event.contexts?.os, device: { model: event.contexts?.device?.model } },
  };
}

export function startSentry(dsn: string): CrashReporter {
  Sentry.init({
    dsn,
    // The native layer skips `beforeSend` but obeys these, and would record taps and addresses.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    attachStacktrace: false,
    beforeSend: withoutPersonalData,
  });
  return {
    setStudio: (studioId) => Sentry.setTag("studio_id", studioId ?? "none"),
    reportError: (error) => void Sentry.captureException(error),
    reportFailedRequest({ method, path, status }) {
      const message = `${method} ${path} failed: ${status ?? "no answer"}`;
      Sentry.captureMessage(message, { level: "error", fingerprint: [message] });
    },
  };
}
