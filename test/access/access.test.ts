import { beforeAll, expect, test } from "vitest";
import { testServer } from "../support/testServer";
import { rows } from "./allRows";
import { buildScene } from "./scene";
import { routes } from "@studiolo/contract/routeTable";

const server = testServer();
const holdsAnId = (request) => /"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}"/.test(JSON.stringify(request));

let sharedNeighbour;
beforeAll(async () => {
  sharedNeighbour = await server.openStudio();
});

test("every route has a row, and every row a route", () => {
  expect(Object.keys(rows).sort()).toEqual(Object.keys(routes).sort());
});

test.each(Object.keys(rows))("%s", async (name) => {
  const { answers, request: makeRequest = () => ({}) } = rows[name];
  const setUp = async () => {
    // Only routes outside a studio can change the outsider's own account or studio.
    const scene = await buildScene(server, Array.isArray(routes[name].access) ? sharedNeighbour : undefined);
    return { ...scene, request: await makeRequest(scene) };
  };
  let stage = await setUp();

  if (Array.isArray(routes[name].access)) {
    const { otherStudio, callers, request } = stage;
    const botElsewhere = await callers.bot.with({ studioId: otherStudio.id }).send(name, request);
    expect(botElsewhere.status, "a bot sign-in in another studio").toBe(403);
    if (holdsAnId(request)) {
      const neighbour = otherStudio.manager.with({
        as: routes[name].access.includes("manager") ? undefined : "client",
      });
      expect((await neighbour.send(name, request)).status, "this studio's ids under another studio").toBe(
        404,
      );
    }
  }

  const actual = {};
  // Refusals change nothing, so they go first and share one scene.
  for (const caller of Object.keys(stage.callers).sort((one, other) => answers[other] - answers[one])) {
    stage ??= await setUp();
    const response = await stage.callers[caller].send(name, stage.request);
    actual[caller] = response.status;
    const body = await response.text();
    if (response.ok && !routes[name].download) {
      // Parsing drops what is not declared, so this also finds a field that leaks.
      expect(JSON.parse(body), `the answer to the ${caller}`).toEqual(
        routes[name].output.parse(JSON.parse(body)),
      );
    }
    if (response.ok && routes[name].method !== "GET") stage = null;
  }
  expect(actual).toEqual(answers);
});
