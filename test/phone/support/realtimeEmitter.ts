import type { Realtime, RealtimeListener } from "../../../frontend/src/device/services";
import type { SocketEvent } from "@studiolo/contract/events";

/** The socket's stand-in: what a test emits reaches the app in the same process. */
export function realtimeEmitter(): Realtime & { emit(event: SocketEvent): void } {
  const listeners = new Set<RealtimeListener>();
  return {
    connect(_token, listener) {
      listeners.add(listener);
      listener.onReady();
      return () => listeners.delete(listener);
    },
    emit: (event) => listeners.forEach((listener) => listener.onEvent(event)),
  };
}
