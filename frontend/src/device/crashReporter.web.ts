import type { CrashReporter } from "./services";

/** Sentry is a quarter of the app's size, so a browser fetches it apart, and only with a DSN. */
export function crashReporter(dsn: string | undefined): CrashReporter | undefined {
  if (!dsn) return undefined;
  const loading = import("./sentry").then(
    ({ startSentry }) => startSentry(dsn),
    // Offline it cannot load, and could send nothing.
    () => undefined,
  );
  return {
    setStudio: (studioId) => void loading.then((sentry) => sentry?.setStudio(studioId)),
    reportError: (error) => void loading.then((sentry) => sentry?.reportError(error)),
    reportFailedRequest: (request) => void loading.then((sentry) => sentry?.reportFailedRequest(request)),
  };
}
