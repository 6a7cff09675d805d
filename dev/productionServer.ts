import { fork, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { fileURLToPath } from "node:url";
import type { MessengerRoots } from "../backend/src/platform/settings";
import { listenOn } from "../backend/src/startServer";
import { localSecretKey } from "./startWithStandIns";

export interface ProductionServer {
  url: string;
  process: ChildProcess;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

async function freePort(): Promise<number> {
  const probe = await listenOn(0, "127.0.0.1");
  const { port } = probe.address() as AddressInfo;
  await new Promise((resolve) => probe.close(resolve));
  return port;
}

/** Runs what `npm run build` made, as `npm start` does. */
export async function startProductionServer(
  databaseUrl: string,
  smtpUrl: string,
  { execArgv = [], messengerRoots }: { execArgv?: string[]; messengerRoots?: MessengerRoots } = {},
): Promise<ProductionServer> {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const env = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    PORT: String(port),
    LISTEN_ADDRESS: "127.0.0.1",
    PUBLIC_URL: url,
    SMTP_URL: smtpUrl,
    MAIL_FROM: "hello@example.com",
    SECRET_KEY: localSecretKey,
    // Never the real messengers: without stand-ins, the server's own 404 answers.
    TELEGRAM_API_URL: messengerRoots?.telegram ?? url,
    VK_API_URL: messengerRoots?.vk ?? url,
  };
  const child = fork(new URL("../backend/dist/main.mjs", import.meta.url), {
    env,
    execArgv: [
      `--env-file=${fileURLToPath(new URL("../backend/production.env", import.meta.url))}`,
      ...execArgv,
    ],
    stdio: ["ignore", "pipe", "inherit", "ipc"],
  });
  const exit = once(child, "exit");
  // Its first log line says that it listens; any later one is a warning or an error.
  await Promise.race([once(child.stdout ?? child, "data"), exit]);
  if (child.exitCode !== null)
    throw new Error("The production server did not start. Run `npm run build` first.");
  child.stdout?.pipe(process.stderr);
  return {
    url,
    process: child,
    async stop(signal) {
      child.kill(signal);
      await exit;
    },
  };
}
