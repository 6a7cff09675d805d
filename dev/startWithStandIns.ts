import type { AddressInfo } from "node:net";
import { fileURLToPath } from "node:url";
import { Router } from "express";
import { createLog } from "../backend/src/platform/log";
import type { Mail } from "../backend/src/platform/mail";
import { standardQuotas, type Quotas } from "../backend/src/platform/quotas";
import { systemClock, type Providers, type Runtime } from "../backend/src/platform/runtime";
import type { Settings } from "../backend/src/platform/settings";
import { listenOn, startServer, type RunningServer } from "../backend/src/startServer";
import { mailboxStandIn } from "./standIns/mailbox";
import { messengersStandIn } from "./standIns/messengers";
import { paymentsStandIn } from "./standIns/payments";
import { pushStandIn } from "./standIns/pushBus";

export interface StandInOptions {
  settings: Pick<Settings, "databaseUrl"> & Partial<Settings>;
  /** Replaces any stand-in or default. */
  providers?: Partial<Providers>;
  routes?: Router;
  onMail?(mail: Mail): void;
}

export interface LocalServer extends RunningServer {
  url: string;
}

const folder = (path: string): string => fileURLToPath(new URL(path, import.meta.url));
export const localSecretKey = "a secret for development and tests only";
export const migrationsFolder = folder("../backend/migrations");

// Demo logins and tests ask for far more codes than a person would.
const roomyQuotas = Object.fromEntries(
  Object.entries(standardQuotas).map(([name, quota]) => [name, { ...quota, points: 1_000_000 }]),
) as Quotas;

/** The real server, with a stand-in for each outside service. It takes a free port unless given one. */
export async function startWithStandIns(options: StandInOptions): Promise<LocalServer> {
  const httpServer = await listenOn(options.settings.port ?? 0, options.settings.host ?? "127.0.0.1");
  const { port } = httpServer.address() as AddressInfo;
  const url = `http://127.0.0.1:${port}`;

  const mailbox = mailboxStandIn(options.onMail);
  const push = pushStandIn();
  const payments = paymentsStandIn();
  const messengers = messengersStandIn(url);
  const routes = (runtime: Runtime): Router =>
    Router()
      .use(options.routes ?? Router())
      .use(
        "/dev",
        [mailbox, push, payments, messengers].map((standIn) => standIn.routes(runtime)),
      );

  const providers: Providers = {
    settings: {
      publicUrl: url,
      trustProxy: 0,
      secretKey: localSecretKey,
      ...options.settings,
      port,
    },
    log: createLog(),
    clock: systemClock,
    quotas: roomyQuotas,
    folders: { migrations: migrationsFolder, webApp: folder("./app/dist") },
    ...mailbox.providers,
    ...push.providers,
    ...payments.providers,
    ...messengers.providers,
    ...options.providers,
  };
  return { url, ...(await startServer(providers, { routes, httpServer })) };
}
