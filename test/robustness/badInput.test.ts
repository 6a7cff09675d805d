import { beforeAll, expect, test } from "vitest";
import { exportedTables } from "../../backend/src/exports/studioFiles";
import { rows } from "../access/allRows";
import { buildScene } from "../access/scene";
import { testServer } from "../support/testServer";
import { badRequests } from "./badValues";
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
    const faults = [];

    for (const value of badRequests(routes[name], valid, foreignIds)) {
      const response = await caller.send(name, value);
      await response.arrayBuffer();
      const before = records;
      if (routes[name].method !== "GET") records = await recordsOf(scene.studio);
      const mayChange = response.ok && !Object.values(foreignIds).some((id) => records.includes(id));
      if (response.status >= 500 || (records !== before && !mayChange)) {
        faults.push(`${response.status} for ${JSON.stringify(value).replace(/x{100,}/, "x…")}`);
      }
    }
    expect(faults).toEqual([]);
  },
);
