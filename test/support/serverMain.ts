import { startWithStandIns } from "../../dev/startWithStandIns";
import { testClock } from "./testClock";

const [databaseUrl, port] = process.argv.slice(2);
const { clock, routes } = testClock();
// Compressing the whole app for every new browser would take a good part of the run.
routes.use("/app", (request, _response, next) => {
  delete request.headers["accept-encoding"];
  next();
});
const server = await startWithStandIns({
  settings: { databaseUrl, port: Number(port) },
  providers: { clock },
  routes,
});

process.once("SIGTERM", () => server.stop().then(() => process.exit(0)));
process.once("disconnect", () => process.exit(1));
process.send(server.url);
