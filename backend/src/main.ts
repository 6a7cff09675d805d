import { fileURLToPath } from "node:url";
import { createLog } from "./platform/log";
import { standardQuotas } from "./platform/quotas";
import { systemClock } from "./platform/runtime";
import { readSettings } from "./platform/settings";
import { smtpMailer } from "./platform/smtpMailer";
import { exitOnStartupError } from "./platform/StartupError";
import { startServer } from "./startServer";

// This file and its bundle in dist/ stand equally deep, so the same paths serve both.
const folder = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const log = createLog();
  const server = await startServer({
    settings,
    log,
    clock: systemClock,
    mailer: smtpMailer(settings),
    messengerRoots: settings.messengerRoots,
    quotas: standardQuotas,
    folders: { migrations: folder("../migrations"), webApp: folder("../../frontend/dist/web") },
  });
  log.info({ port: settings.port }, "Studiolo is listening");

  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.once(signal, () => void server.stop().then(() => process.exit(0)));
  }
}

main().catch(exitOnStartupError);
