import { socketSignedOutCode, type SocketFrame } from "@studiolo/contract/events";
import type { Realtime, RealtimeListener } from "./services";

const heartbeatMs = 20_000;
const firstRetryMs = 500;
const longestRetryMs = 15_000;

/** One connection. `onLost` is called once, when it closes or goes silent. Returns the function that closes it. */
function openConnection(
  url: string,
  token: string,
  listener: RealtimeListener,
  onLost: () => void,
): () => void {
  const socket = new WebSocket(url);
  let hasAnswered = false;

  // Android's sockets have no read timeout, so a dead one shows only by its silence.
  const heartbeat = setInterval(() => {
    if (!hasAnswered) return end(onLost);
    hasAnswered = false;
    socket.send(JSON.stringify({ type: "ping" }));
  }, heartbeatMs);

  function end(afterwards?: () => void): void {
    clearInterval(heartbeat);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    afterwards?.();
  }

  socket.onopen = () => socket.send(JSON.stringify({ token }));
  socket.onclose = ({ code }) => end(code === socketSignedOutCode ? listener.onSignedOut : onLost);
  socket.onmessage = ({ data }) => {
    hasAnswered = true;
    const frame = JSON.parse(data) as SocketFrame;
    if (frame.type === "ready") listener.onReady();
    else if (frame.type !== "pong") listener.onEvent(frame);
  };
  return () => end();
}

export function socketRealtime(serverUrl: string): Realtime {
  const url = `${serverUrl.replace(/^http/, "ws")}/ws`;
  return {
    connect(token, listener) {
      let failures = 0;
      let retry: ReturnType<typeof setTimeout> | undefined;
      let close = open();

      function onReady(): void {
        failures = 0;
        listener.onReady();
      }

      function open(): () => void {
        return openConnection(url, token, { ...listener, onReady }, () => {
          listener.onLost();
          // The random part keeps a restarted server from meeting every phone at once.
          const delay = Math.min(firstRetryMs * 2 ** failures++, longestRetryMs) * (0.5 + Math.random() / 2);
          retry = setTimeout(() => (close = open()), delay);
        });
      }

      return () => {
        clearTimeout(retry);
        close();
      };
    },
  };
}
