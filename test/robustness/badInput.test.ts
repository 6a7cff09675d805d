import { beforeAll, expect, test } from "vitest";
import { exportedTables } from "../../backend/src/exports/studioFiles";
import { rows } from "../access/allRows";
import { buildScene } from "../access/scene";
import { siteVisitor } from "../support/siteVisitor";
import { testServer } from "../support/testServer";
import { badRequests, badTexts, mustBeRefused } from "./badValues";
import { routes } from "@studiolo/contract/routeTable";

const server = testServer();
// A job settles orders in the background; what they issue shows in the other tables.
const everyRecord = exportedTables
  .filter((table) => table !== "orders")
  .map((table) => `select record::text from ${table} as record where studio_id = $1`)
  .join(" union all ");
let neighbour, foreignIds;

async function recordsOf(studio) {
  const text = `select string_agg(record, '' order by record) as text from (${everyRecord}) as records`;
  return (await server.runtime.pool.query({ name: "records", text, values: [studio.id] })).rows[0].text;
}

beforeAll(async () => {
  const {
    studio,
    manager,
    trainer: { staffId },
    client: { clientId },
    session,
    booking,
  } = await buildScene(server);
  const { id: typeId } = await manager.createPassType({ name: "Ten", visits: 10, validDays: 30, price: 100 });
  const { id: passId } = await manager.sellPass({ clientId, typeId });
  neighbour = studio;
  const serviceId = studio.service.id;
  foreignIds = {
    clientId,
    duplicateId: clientId,
    relativeId: clientId,
    staffId,
    trainerId: staffId,
    substituteId: staffId,
    staffIds: [staffId],
    serviceId,
    serviceIds: [serviceId],
    sessionId: session.id,
    bookingId: booking.id,
    typeId,
    passId,
  };
});

// A cancellation takes no pass, and a bonus has no minutes.
const unreadFields = { updateBooking: "passId", addPayEntry: "minutes" };

const takesInput = (name) => routes[name].input || /:(?!studioId)/.test(routes[name].path);

test.each(Object.keys(routes).filter(takesInput))(
  "%s answers bad input without a 500, and a refusal changes nothing",
  async (name) => {
    const { answers, request = () => ({}) } = rows[name];
    const scene = await buildScene(server, neighbour);
    const caller =
      scene.callers[["manager", "client", "trainer"].find((role) => answers[role] < 300) ?? "client"];
    const valid = await request(scene);
    let records = await recordsOf(scene.studio);
    const neighboursRecords = await recordsOf(neighbour);
    // A read may take another studio's id as a filter that matches nothing.
    const refusedIds = routes[name].method === "GET" ? [] : Object.values(foreignIds).flat();
    const faults = [];

    for (const value of badRequests(routes[name], valid, foreignIds)) {
      const response = await caller.send(name, value);
      await response.arrayBuffer();
      const before = records;
      if (routes[name].method !== "GET") records = await recordsOf(scene.studio);
      const whatIsRead = { ...value, [unreadFields[name]]: undefined };
      const isWrong = response.ok ? mustBeRefused(whatIsRead, refusedIds) : records !== before;
      if (response.status >= 500 || isWrong) {
        faults.push(`${response.status} for ${JSON.stringify(value).replace(/x{100,}/, "x…")}`);
      }
    }
    expect(faults).toEqual([]);
    expect(refusedIds.filter((id) => records.includes(id))).toEqual([]);
    expect(await recordsOf(neighbour)).toBe(neighboursRecords);
  },
);

test("the website's addresses and forms answer bad input without a 500, and a refusal changes nothing", async () => {
  const { studio, client, trainer } = await buildScene(server, neighbour);
  const visitor = siteVisitor(server, studio);
  await visitor.postWithCode("/bookings", { email: client.email });
  const { id: sessionId } = await studio.addSession({ date: "2027-03-05" });
  const offer = { name: "Massage", kind: "appointment", durationMin: 60, capacity: 1, price: 100 };
  const visit = {
    serviceId: (await studio.manager.createService(offer)).id,
    date: "2027-03-04",
    time: "10:00",
  };
  const valid = [
    ["get", "/book", { date: visit.date, serviceId: studio.service.id }],
    ["get", "/times", { ...visit, trainerId: trainer.staffId }],
    ["get", "/book/appointment", visit],
    ["get", "/reviews", { after: "1", limit: "1" }],
    ["post", "/enquiry", { name: "Jana", email: "jana@example.com", phone: "", text: "Hello" }],
    ["post", "/bookings", { email: client.email, code: "", step: "check" }],
    ["post", `/book/${sessionId}`, { who: "child", childName: "Mia", noticeHours: "" }],
  ];
  for (const [method, path, fields] of valid) {
    const send = (values) =>
      method === "get" ? visitor.get(`${path}?${new URLSearchParams(values)}`) : visitor.post(path, values);
    if (method === "get") expect((await send(fields)).status).toBe(200);
    for (const name of Object.keys(fields)) {
      for (const value of [...badTexts, foreignIds[name] ?? foreignIds.clientId]) {
        const before = await recordsOf(studio);
        const { status } = await send({ ...fields, [name]: value });
        expect(status, `${path} ${name}`).toBeLessThan(500);
        if (status >= 400 || method === "get") expect(await recordsOf(studio)).toBe(before);
      }
    }
  }
});
