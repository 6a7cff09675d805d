import { startSentry } from "./sentry";
import type { CrashReporter } from "./services";

export function crashReporter(dsn: string | undefined): CrashReporter | undefined {
  return dsn ? startSentry(dsn) : undefined;
}
