import { execFileSync } from "node:child_process";
import { request as httpRequest } from "node:http";
import { sql } from "drizzle-orm";
import { expect, test } from "vitest";
import { openSocket } from "../../../test/support/openSocket";
import { inStudio } from "../../../test/support/outbox";
import { testServer } from "../../../test/support/testServer";
import { takeLock } from "../db/lockedTransaction";
import { createLog } from "./log";

const server = testServer();
const pilates = { name: "Pilates", durationMin: 50, capacity: 8, price: 900 };

async function holdLock(studioId) {
  const blocker = await server.runtime.pool.connect();
  await blocker.query("begin");
  await blocker.query(takeLock({ lockName: `studio ${studioId}` }));
  return blocker;
}

async function countWaiting() {
  const waiting =
    "select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'";
  return (await server.runtime.pool.query(waiting)).rowCount;
}

test.each([
  ["createService", pilates],
  ["updateStudio", { cancelHours: 48 }],
])("%s does nothing if its caller hangs up before its turn", async (route, input) => {
  const { id, manager } = await server.openStudio();
  const state = () => Promise.all([manager.listServices(), manager.getStudio()]);
  const before = await state();
  const blocker = await holdLock(id);

  const hangUp = new AbortController();
  const write = fetch(manager.requestFor(route, input), { signal: hangUp.signal });
  await expect.poll(countWaiting).toBe(1);
  hangUp.abort();
  await expect(write).rejects.toThrow("aborted");
  await state();
  blocker.release(true);

  await manager.createClient({ name: "Next in line" });
  expect(await state()).toEqual(before);
});

test("a hang-up counts even when it is read in the same turn as the granted lock", async () => {
  const { id, manager } = await server.openStudio();
  const before = await manager.listServices();
  const blocker = await holdLock(id);
  const { url, method, headers } = manager.requestFor("createService", pilates);
  const write = httpRequest(url, { method, headers: Object.fromEntries(headers), agent: false });
  write.on("error", () => {}).end(JSON.stringify(pilates));
  await expect.poll(countWaiting).toBe(1);

  // The server shares this thread, so it finds the database's answer and the hang-up together.
  execFileSync("psql", [
    server.databaseUrl,
    "-c",
    `select pg_terminate_backend(${blocker.processID}, 30000)`,
  ]);
  write.destroy();
  blocker.release(true);

  await manager.createClient({ name: "Next in line" });
  expect(await manager.listServices()).toEqual(before);
});

test.each(["br", "gzip", "identity"])("a long answer arrives whole as %s", async (encoding) => {
  const { manager, addSessions } = await server.openStudio();
  await addSessions({ repeat: { rule: "daily", until: "2027-04-11" } });
  const request = manager.requestFor("listSessions", { from: "2027-03-01", to: "2027-04-30" });
  request.headers.set("Accept-Encoding", encoding);
  const answer = await fetch(request);
  expect(answer.headers.get("Content-Encoding") ?? "identity").toBe(encoding);
  expect(answer.headers.get("Vary")).toContain("Accept-Encoding");
  expect((await answer.json()).items).toHaveLength(40);
});

test("a repeated key gets the first answer and acts once, for 24 hours", async () => {
  const { manager } = await server.openStudio();
  const keyed = manager.with({ idempotencyKey: "one" });
  const [first, second] = await Promise.all([keyed.createService(pilates), keyed.createService(pilates)]);
  expect(second).toEqual(first);
  await expect(keyed.createService({ ...pilates, price: 1 })).rejects.toMatchObject({
    status: 409,
    code: "key_reused",
  });
  await server.setNow("2027-03-02 09:00");
  expect((await keyed.createService(pilates)).id).not.toBe(first.id);
});

test("a refusal stores no key, and a retried registration makes one studio", async () => {
  const { slug, manager } = await server.openStudio();
  const keyed = manager.with({ idempotencyKey: "one" });
  const studio = { name: "Second", field: "sport", timeZone: "Europe/Berlin", slug: "second" };
  await expect(keyed.registerStudio({ ...studio, slug })).rejects.toMatchObject({ code: "slug_taken" });
  expect(await keyed.registerStudio(studio)).toEqual(await keyed.registerStudio(studio));
});

test.each([
  ["broken JSON", "{", 400, "could not be read"],
  ["a body past the limit", JSON.stringify({ email: "x".repeat(300_000) }), 413, "256 KB"],
  ["a NUL", JSON.stringify({ email: "a\0@example.com" }), 400, "control character"],
])("%s is refused with its cause", async (_, body, status, cause) => {
  const response = await fetch(`${server.url}/auth/code`, { method: "POST", body });
  expect([response.status, (await response.json()).message]).toEqual([
    status,
    expect.stringContaining(cause),
  ]);
});

test("the API describes itself, behind security headers", async () => {
  const response = await fetch(`${server.url}/openapi.json`);
  expect(response.headers.get("Content-Security-Policy")).toContain("script-src 'self';");
  const { get } = (await response.json()).paths["/studios/{studioId}/sessions"];
  expect(get.parameters).toContainEqual(
    expect.objectContaining({ name: "from", in: "query", required: true }),
  );
});

test("an event reaches its audience and nobody else", async () => {
  const studio = await server.openStudio();
  const [anna, ben] = [await studio.addClient("Anna"), await studio.addClient("Ben")];
  const { id: sessionId } = await studio.addSession();
  const [manager, annas, bens] = await Promise.all([studio.manager, anna, ben].map(openSocket));
  const bookingIds = (socket) =>
    socket.events.filter(({ type }) => type === "booking.changed").map(({ bookingId }) => bookingId);

  const first = await anna.bookSession({ sessionId });
  await expect.poll(() => bookingIds(annas)).toEqual([first.id]);
  const second = await ben.bookSession({ sessionId });
  await expect.poll(() => bookingIds(bens)).toEqual([second.id]);
  await expect.poll(() => bookingIds(manager)).toEqual([first.id, second.id]);
});

test("a write's hundreds of events all arrive, in order", async () => {
  const studio = await server.openStudio();
  const { events } = await openSocket(studio.manager);
  const shares = Array.from({ length: 300 }, (_, step) => step / 300);
  await inStudio(server, studio, async (tx) => {
    for (const share of shares) tx.emit({ type: "import.progress", share }, { staff: "all" });
  });
  await expect.poll(() => events.flatMap(({ share }) => share ?? [])).toEqual(shares);
});

test("after the listening connection drops, sockets are told to reconnect", async () => {
  const { closed } = await openSocket(await server.signIn("Anna"));
  await server.runtime.db.execute(
    sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query = 'listen studiolo'`,
  );
  expect(await closed).toBe(1012);
});

test("a logged error keeps its code and frames, and none of the values in its message", async () => {
  const lines = [];
  const error = await server.runtime.db
    .execute(sql`select ${"clara@example.com"}::int`)
    .catch((thrown) => thrown);
  createLog({ write: (line) => lines.push(line) }).error({ err: error }, "request failed");
  expect(lines.join()).toContain("22P02");
  expect(lines.join()).not.toContain("clara");
});

test("a read that starts early answers for the caller and the studio as they are now", async () => {
  const { manager, addSession, addStaff } = await server.openStudio();
  const deputy = await addStaff("Jonas Falk", "manager");
  await addSession();
  const week = () => deputy.listSessions({ from: "2027-03-01", to: "2027-03-07" });
  expect((await week()).items).toHaveLength(1);

  await manager.updateTeamMember({ staffId: deputy.staffId, role: "trainer" });
  expect((await week()).items).toEqual([]);
  await manager.updateStudio({ cancelHours: 3 });
  expect((await deputy.getStudio()).cancelHours).toBe(3);
  await deputy.signOut();
  await expect(week()).rejects.toMatchObject({ status: 401 });
});

test("a write that starts early acts once, and only for the caller and the studio as they are now", async () => {
  const { manager, addSession, addStaff, addClient } = await server.openStudio();
  const [deputy, clara] = [await addStaff("Jonas Falk", "manager"), await addClient("Clara Brandt")];
  const [first, second] = [await addSession(), await addSession({ time: "09:00" })];
  expect((await clara.bookSession({ sessionId: first.id })).status).toBe("pending");
  await manager.updateStudio({ autoConfirm: true });
  expect((await clara.bookSession({ sessionId: second.id })).status).toBe("confirmed");
  expect((await manager.getSession({ sessionId: second.id })).bookings).toHaveLength(1);

  await deputy.createService(pilates);
  const services = await manager.listServices();
  await manager.updateTeamMember({ staffId: deputy.staffId, role: "trainer" });
  await expect(deputy.createService(pilates)).rejects.toMatchObject({ status: 403 });
  expect(await manager.listServices()).toEqual(services);
});

test("a token that has just ended gets neither a stored answer nor a rule's refusal", async () => {
  const { addStaff } = await server.openStudio();
  for (const repeated of [pilates, { ...pilates, price: 1 }, { ...pilates, price: -1 }]) {
    const keyed = (await addStaff("Jonas Falk", "manager")).with({ idempotencyKey: "one" });
    await keyed.createService(pilates);
    await keyed.signOut();
    await expect(keyed.createService(repeated)).rejects.toMatchObject({ status: 401 });
  }
});

test("names stay text in an answer that PostgreSQL spells", async () => {
  const { manager, service, addSession, addStaff } = await server.openStudio();
  const name = `"},\\ %s %1$I </b> Ёга 🧘`;
  await manager.updateService({ serviceId: service.id, name });
  const session = await addSession({ trainerId: (await addStaff(name)).staffId });
  expect((await manager.listSessions({ from: session.date, to: session.date })).items).toMatchObject([
    { ...session, serviceName: name, trainerName: name },
  ]);
});
