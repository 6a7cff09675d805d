import type { Server } from "node:http";
import { socketSignedOutCode, type SocketFrame } from "@studiolo/contract/events";
import { limits } from "@studiolo/contract/limits";
import { WebSocket, WebSocketServer, type RawData } from "ws";
import { z } from "zod";
import { findCaller } from "../findCaller";
import type { Runtime } from "../runtime";
import { listenForBroadcasts } from "./listenForBroadcasts";
import { inBatches, relayBroadcasts } from "./relayBroadcasts";
import { SocketDirectory } from "./SocketDirectory";

const helloDeadlineMs = 10_000;
const heartbeatMs = 30_000;
const reconnectCode = 1012;
const hello = z.object({ token: z.string() });

function send(socket: WebSocket, frame: SocketFrame): void {
  socket.send(JSON.stringify(frame));
}

function tokenIn(frame: RawData): string {
  try {
    return hello.parse(JSON.parse(String(frame))).token;
  } catch {
    return "";
  }
}

/** Drops sockets that missed a ping. Returns the function that stops it. */
function keepAlive(server: WebSocketServer): () => void {
  const silent = new WeakSet<WebSocket>();
  server.on("connection", (socket) => socket.on("pong", () => silent.delete(socket)));
  const timer = setInterval(() => {
    for (const socket of server.clients) {
      if (silent.has(socket)) socket.terminate();
      silent.add(socket);
      socket.ping();
    }
  }, heartbeatMs);
  return () => clearInterval(timer);
}

/** Serves `/ws`, and relays each broadcast to its audience. Resolves to the function that stops it. */
export async function startRealtime(
  { db, log, settings }: Runtime,
  httpServer: Server,
): Promise<() => Promise<void>> {
  const server = new WebSocketServer({ server: httpServer, path: "/ws", maxPayload: limits.bodyBytes });
  const directory = new SocketDirectory();

  async function greet(socket: WebSocket, token: string): Promise<void> {
    const admitted = await findCaller(db, token);
    if (!admitted) return socket.close(socketSignedOutCode);
    if (socket.readyState !== WebSocket.OPEN) return;
    const { userId, onlyStudioId } = admitted.caller;
    directory.add(userId, { socket, token, onlyStudioId });
    // Browsers and phones cannot see protocol pings, so the app sends a frame of its own.
    socket.on("message", () => send(socket, { type: "pong" }));
    send(socket, { type: "ready" });
  }

  // An app refetches when it reconnects, which makes up for any event that was lost.
  function makeAllReconnect(): void {
    for (const socket of server.clients) socket.close(reconnectCode);
  }

  server.on("connection", (socket) => {
    const deadline = setTimeout(() => socket.terminate(), helloDeadlineMs).unref();
    socket.on("error", (error) => log.debug({ err: error }, "socket closed by an error"));
    socket.once("message", (frame) => {
      clearTimeout(deadline);
      greet(socket, tokenIn(frame)).catch(() => socket.close(reconnectCode));
    });
  });

  const stopHeartbeat = keepAlive(server);
  const stopListening = await listenForBroadcasts(settings.databaseUrl, {
    onResume: makeAllReconnect,
    onBroadcasts: inBatches((messages) =>
      relayBroadcasts(db, directory, messages).catch((error: unknown) => {
        log.warn({ err: error }, "events not relayed");
        makeAllReconnect();
      }),
    ),
  });

  return async () => {
    stopHeartbeat();
    server.close();
    makeAllReconnect();
    await stopListening();
  };
}
