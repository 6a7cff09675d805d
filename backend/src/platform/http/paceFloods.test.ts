import { EventEmitter } from "node:events";
import { expect, test, vi } from "vitest";
import { paceFloods } from "./paceFloods";

test("a flood waits only while another studio is being served, and is never refused", async ({
  onTestFinished,
}) => {
  const clock = vi.spyOn(performance, "now").mockReturnValue(0);
  onTestFinished(() => clock.mockRestore());
  const pace = paceFloods();
  const letIn = [];
  function request(url, socket = { readable: true }) {
    const response = new EventEmitter();
    pace({ url, socket }, response, () => letIn.push(url));
    return response;
  }
  for (let sent = 0; sent < 30; sent++) request("/studios/loud/sessions");
  const calm = request("/s/calm");
  expect(letIn.splice(0)).toHaveLength(31);

  request("/studios/loud/hung-up", { readable: false });
  request("/studios/loud/held");
  request("/s/calm/book").emit("close");
  calm.emit("close");
  request("/studios/loud/just-after");
  clock.mockReturnValue(1000);
  request("/studios/loud/alone");
  expect(letIn.splice(0)).toEqual(["/s/calm/book", "/studios/loud/alone"]);
  await expect.poll(() => letIn).toEqual(["/studios/loud/held", "/studios/loud/just-after"]);
});
