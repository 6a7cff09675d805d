import { once } from "node:events";
import { onTestFinished } from "vitest";
import { WebSocket } from "ws";
import type { ApiClient } from "../../dev/apiClient";

/** Connects as the person. `events` then gathers what follows `ready`, until the test ends. */
export async function openSocket({ options }: ApiClient) {
  const socket = new WebSocket(`${options.url.replace("http", "ws")}/ws`);
  const closed = once(socket, "close").then(([code]) => code);
  const events = [];
  socket.on("message", (data) => {
    const frame = JSON.parse(String(data));
    if (frame.type !== "ready") events.push(frame);
  });
  onTestFinished(() => socket.close());
  await once(socket, "open");
  socket.send(JSON.stringify({ token: options.token }));
  await Promise.race([once(socket, "message"), closed]);
  return { socket, events, closed };
}
