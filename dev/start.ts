import concurrently from "concurrently";
import cors from "cors";
import { Router } from "express";
import { exitOnStartupError, StartupError } from "../backend/src/platform/StartupError";
import { listenOn } from "../backend/src/startServer";
import { createDatabase, databaseUrlOf, dropDatabase, hasDatabase, scratchDatabase } from "./databases";
import { addDemoStudios } from "./demo/addDemoStudios";
import { demoLogins } from "./demo/logins";
import { startWithStandIns } from "./startWithStandIns";

const databaseName = "studiolo_dev";
const port = Number(process.env.PORT || 4000);
const bundlerPort = Number(process.env.APP_PORT || 8081);
const publicUrl = new URL(process.env.PUBLIC_URL || `http://localhost:${port}`).origin;
const bundlerUrl = `http://${new URL(publicUrl).hostname}:${bundlerPort}`;

const welcome = `
Studiolo is running. The app's first load can take a minute or two.

  App       ${bundlerUrl}/app
  Website   ${publicUrl}/s/lotus-yoga
  Mailbox   ${publicUrl}/dev/mailbox
  Bot chat  ${publicUrl}/dev/chat
  API       ${publicUrl}/openapi.json

Sign in with one tap as manager, trainer or client, or type any e-mail address, such as
${demoLogins.manager.email}: its code shows here and in the mailbox. Ctrl-C stops everything.
`;

/** In development the app comes from Metro, on a port of its own. */
function bundlerRoutes(): Router {
  return Router()
    .use(cors({ origin: [bundlerUrl, `http://127.0.0.1:${bundlerPort}`], exposedHeaders: "*", maxAge: 600 }))
    .use("/app", (request, response) => response.redirect(bundlerUrl + request.originalUrl));
}

async function checkPortIsFree(wanted: number, variable: string): Promise<void> {
  const probe = await listenOn(wanted).catch(() => {
    throw new StartupError(`Port ${wanted} is taken: stop what uses it, or set ${variable} to another.`);
  });
  await new Promise((resolve) => probe.close(resolve));
}

/** Filled under another name first, so that an interrupted start leaves no half-made studios. */
async function createDemoDatabase(): Promise<void> {
  console.log("Adding the demo studios…");
  const draft = await scratchDatabase("demo");
  try {
    await addDemoStudios(draft.url);
    await createDatabase(databaseName, draft.name);
  } finally {
    await draft.drop();
  }
}

async function start(): Promise<void> {
  await checkPortIsFree(port, "PORT");
  await checkPortIsFree(bundlerPort, "APP_PORT");
  if (process.argv.includes("--reset")) await dropDatabase(databaseName);
  if (!(await hasDatabase(databaseName))) await createDemoDatabase();
  const databaseUrl = databaseUrlOf(databaseName);

  const server = await startWithStandIns({
    // The mailbox is open to all, so other machines reach it only once PUBLIC_URL asks for that.
    settings: { databaseUrl, port, publicUrl, host: process.env.PUBLIC_URL ? "0.0.0.0" : undefined },
    routes: bundlerRoutes(),
    onMail: (mail) => console.log(`Mail to ${mail.to}: ${mail.subject}`),
  });
  const bundler = concurrently(
    [
      {
        command: `npm start --silent -w dev/app -- --port ${bundlerPort}`,
        env: { EXPO_PUBLIC_SERVER_URL: publicUrl },
      },
    ],
    { prefix: "none" },
  );
  bundler.commands[0]?.stdout.subscribe((output) => {
    if (String(output).includes("Waiting on")) console.log(welcome);
  });

  // Ctrl-C reaches the bundler through concurrently, and the server follows it.
  const exitCode = await bundler.result.then(
    () => 0,
    () => 1,
  );
  await server.stop();
  process.exit(exitCode);
}

start().catch(exitOnStartupError);
