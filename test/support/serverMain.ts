import { startWithStandIns } from "../../dev/startWithStandIns";
import { testClock } from "./testClock";

const [databaseUrl, port] = process.argv.slice(2);
const { clock, routes } = testClock();
const server = await startWithStandIns({
  settings: { databaseUrl, port: Number(port) },
  providers: { clock },
  routes,
});

process.once("SIGTERM", () => server.stop().then(() => process.exit(0)));
process.once("disconnect", () => process.exit(1));
process.send(server.url);
