import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import { afterAll, expect, test } from "vitest";
import { listenOn } from "../../startServer";
import { telegram } from "./telegram";
import { vk } from "./vk";

let reply = { status: 200, body: {} as unknown };
const received: URLSearchParams[] = [];
const platform = await listenOn(0, "127.0.0.1");
platform.on("request", async (request, response) => {
  received.push(new URLSearchParams(await text(request)));
  response.writeHead(reply.status, { Connection: "close" }).end(JSON.stringify(reply.body));
});
afterAll(() => void platform.close());
const root = `http://127.0.0.1:${(platform.address() as AddressInfo).port}`;

test.each([
  [400, "Bad Request: chat not found", { code: "chat_closed" }],
  [400, "Bad Request: message is too long", { code: "rejected" }],
  [401, "Unauthorized", { code: "token_revoked" }],
  [403, "Forbidden: user is deactivated", { code: "chat_closed" }],
  [429, "Too Many Requests", { code: "too_fast", waitSeconds: 37 }],
  [502, "Bad Gateway", { code: "unavailable" }],
])("Telegram's %i %s", async (status, description, fault) => {
  reply = { status, body: { ok: false, error_code: status, description, parameters: { retry_after: 37 } } };
  await expect(telegram.client(root, "123:abc").send("1", { text: "Hello" })).rejects.toMatchObject(fault);
});

test.each([
  [[5, 27], "token_revoked"],
  [[6, 9, 29], "too_fast"],
  [[900, 901, 902], "chat_closed"],
  [[911, 914], "rejected"],
  [[912], "features_off"],
  [[10], "unavailable"],
])("VK's errors %j come with HTTP 200 and mean %s", async (errorCodes, code) => {
  for (const errorCode of errorCodes) {
    reply = { status: 200, body: { error: { error_code: errorCode, error_msg: "No" } } };
    await expect(vk.client(root, "key").send("1", { text: "Hello" })).rejects.toMatchObject({ code });
  }
});

test("an answer that is not VK's does not count as sent", async () => {
  reply = { status: 503, body: { message: "Try later" } };
  await expect(vk.client(root, "key").send("1", { text: "Hello" })).rejects.toMatchObject({
    code: "unavailable",
  });
});

test("a repeated VK message keeps its random_id, which is a positive int32", async () => {
  reply = { status: 200, body: { response: 1 } };
  for (const serial of [7, 7, 2 ** 31 - 1]) await vk.client(root, "key").send("1", { text: "Hello" }, serial);
  expect(received.slice(-3).map((form) => form.get("random_id"))).toEqual(["8", "8", "1"]);
});

test("VK's button payload is read as an object or as text, and group chats are ignored", () => {
  const press = (payload, peer = 5) =>
    vk.updateOf({
      type: "message_event",
      event_id: "outer",
      object: { peer_id: peer, event_id: "inner", payload },
    });
  const update = { type: "press", updateId: "outer", chatId: "5", pressId: "inner", data: "x" };
  expect([press({ data: "x" }), press('{"data":"x"}')]).toEqual([update, update]);
  expect(press("{")).toEqual({ ...update, data: "" });
  expect(press({ data: "x" }, 2_000_000_001)).toBeNull();
});
