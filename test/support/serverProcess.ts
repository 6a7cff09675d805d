import { fork } from "node:child_process";
import { once } from "node:events";

/** The test server in a process of its own. Port 0 takes a free one. */
export async function startServerProcess(databaseUrl: string, port = 0) {
  const child = fork(new URL("./serverMain.ts", import.meta.url), [databaseUrl, String(port)], {
    execArgv: ["--import", "tsx"],
  });
  const exit = once(child, "exit");
  const [url] = await Promise.race([once(child, "message"), exit]);
  if (typeof url !== "string") throw new Error("The test server did not start");
  return {
    url,
    async stop(signal: NodeJS.Signals = "SIGTERM") {
      child.kill(signal);
      await exit;
    },
  };
}
