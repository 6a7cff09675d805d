import { countryOfZone } from "@studiolo/contract/studios/regions";
import { isTimeZone } from "@studiolo/contract/time";
import { expect, test } from "vitest";
import { sellPass } from "../../../test/support/frontDesk";
import { testServer } from "../../../test/support/testServer";

const server = testServer();

test("registration makes the owner a manager, with one starter service that suits the field", async () => {
  const owner = await server.signIn("Mara Lindqvist");
  const studio = await owner.registerStudio({
    name: "Glow",
    field: "beauty",
    timeZone: "Asia/Tokyo",
    slug: "Glow",
    currency: "jpy",
  });
  expect(studio).toMatchObject({
    slug: "glow",
    country: "JP",
    currency: "JPY",
    cancelHours: 12,
    websiteUrl: `${server.url}/s/glow`,
  });
  expect((await owner.getMe()).memberships).toMatchObject([{ role: "manager", isOwner: true }]);
  expect((await owner.with({ studioId: studio.id }).listServices()).items).toMatchObject([
    { kind: "appointment" },
  ]);
});

test.each([
  ["Europe/Berlin", "DE"],
  ["Europe/London", "GB"],
  ["America/Toronto", "CA"],
  ["Europe/Oslo", "NO"],
  ["Asia/Dubai", "AE"],
])("%s suggests %s", (zone, country) => expect(countryOfZone(zone)).toBe(country));

test("Лотос suggests lotos, or lotos-2", async () => {
  const person = await server.signIn("Алёна Королёва");
  expect(await person.checkSlug({ wanted: "Лотос" })).toEqual({ available: true, suggestion: "lotos" });
  await server.openStudio({ slug: "lotos" });
  expect(await person.checkSlug({ wanted: "Лотос" })).toEqual({ available: false, suggestion: "lotos-2" });
});

test("of two studios that race for a slug, one gets it and the other a field error", async () => {
  const outcomes = await Promise.allSettled([
    server.openStudio({ slug: "race" }),
    server.openStudio({ slug: "race" }),
  ]);
  expect(outcomes.filter(({ reason }) => reason)).toMatchObject([
    { reason: { status: 409, fields: { slug: expect.stringContaining("race-2") } } },
  ]);
});

test("a studio is found by its words in any order, or by its website address", async () => {
  const { id, manager, websiteUrl } = await server.openStudio({ name: "Černá Hora Boxing" });
  for (const query of ["boxing cerna", websiteUrl]) {
    expect((await manager.findStudios({ query })).items).toMatchObject([{ id }]);
  }
  expect((await manager.findStudios({ query: "%" })).items).toEqual([]);
});

test("correcting the zone or the currency keeps wall times and price figures", async () => {
  const { manager, addSession } = await server.openStudio();
  await addSession();
  await manager.updateStudio({ timeZone: "Asia/Tokyo", currency: "JPY" });
  const { items } = await manager.listSessions({ from: "2027-03-03", to: "2027-03-03" });
  expect(items).toMatchObject([{ start: "2027-03-03T10:00:00.000Z" }]);
  expect((await manager.listServices()).items.at(-1).price).toBe(8);
});

test("a used service is archived and an unused one deleted", async () => {
  const { manager, service, addSession } = await server.openStudio();
  const [starter] = (await manager.listServices()).items;
  await addSession();
  await manager.removeService({ serviceId: service.id });
  await manager.removeService({ serviceId: starter.id });
  expect((await manager.listServices()).items).toMatchObject([{ id: service.id, archived: true }]);
  expect((await manager.with({ as: "client" }).listServices()).items).toEqual([]);
  await expect(addSession({ time: "10:00" })).rejects.toMatchObject({ code: "service_archived" });
});

test("a zone whose clock change would make two sessions overlap is refused, with the day", async () => {
  const { manager, addSession } = await server.openStudio({ timeZone: "Asia/Tokyo" });
  await addSession({ date: "2027-03-28", time: "01:30" });
  await addSession({ date: "2027-03-28", time: "03:00" });
  await expect(manager.updateStudio({ timeZone: "Europe/Berlin" })).rejects.toMatchObject({
    status: 409,
    fields: { timeZone: expect.stringContaining("28 Mar") },
  });
  expect((await manager.getStudio()).timeZone).toBe("Asia/Tokyo");
});

test("in a corrected zone a repeated hour takes its first run, as when it is typed", async () => {
  const { manager, addSession } = await server.openStudio({ timeZone: "Asia/Tokyo" });
  const { id: sessionId } = await addSession({ date: "2027-10-31", time: "02:30" });
  await manager.updateStudio({ timeZone: "Europe/Berlin" });
  expect((await manager.getSession({ sessionId })).start).toBe("2027-10-31T00:30:00.000Z");
});

test("a new zone revises only the sessions whose start it changes", async () => {
  const { id, manager, addSession } = await server.openStudio();
  for (const date of ["2027-03-03", "2027-07-07"]) await addSession({ date });
  // Lagos has Berlin's winter time all year.
  await manager.updateStudio({ timeZone: "Africa/Lagos" });
  const { rows } = await server.runtime.pool.query(
    "select revision from sessions where studio_id = $1 order by date",
    [id],
  );
  expect(rows).toEqual([{ revision: 0 }, { revision: 1 }]);
});

test("correcting the zone moves each payment to its day there, in every total", async () => {
  const studio = await server.openStudio({ timeZone: "UTC" });
  const { manager } = studio;
  const { id: clientId } = await manager.createClient({ name: "Clara Brandt" });
  await server.setNow("2027-03-31T12:00:00Z");
  await sellPass(studio, clientId, 8, { payment: { method: "card", amount: 1000 } });
  await server.setNow("2027-03-31T22:30:00Z");
  await manager.takePayment({ clientId, amount: 2000, method: "cash" });
  const mistake = await manager.takePayment({ clientId, amount: 500, method: "cash" });
  await manager.voidPayment({ paymentId: mistake.id, reason: "Typed twice" });

  await manager.updateStudio({ timeZone: "Europe/Berlin" });
  expect(await manager.getRevenue({ date: "2027-03-31" })).toMatchObject({ day: 1000, month: 1000 });
  expect(await manager.getRevenue()).toMatchObject({
    date: "2027-04-01",
    day: 2000,
    byMethod: [{ method: "cash", amount: 2000 }],
    byStaff: [{ amount: 2000 }],
  });
});

// PostgreSQL reads these names as fixed offsets, so it would be an hour off all summer.
test.each(["CET", "EET", "MET", "WET"])("%s is no zone for a studio", (name) => {
  expect(isTimeZone(name)).toBe(false);
});

test("the currency locks at the first payment", async () => {
  const studio = await server.openStudio();
  await sellPass(studio, (await studio.manager.createClient({ name: "Clara Brandt" })).id);
  await expect(studio.manager.updateStudio({ currency: "USD" })).rejects.toMatchObject({
    code: "currency_locked",
  });
});
