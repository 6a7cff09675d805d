import type { SocketEvent } from "@studiolo/contract/events";
import { useEffect, useEffectEvent } from "react";

const listeners = new Set<(event: SocketEvent) => void>();

export function announceSocketEvent(event: SocketEvent): void {
  listeners.forEach((listener) => listener(event));
}

/** For the rare screen that needs an event itself. Refetching needs no code. */
export function useSocketEvents(handler: (event: SocketEvent) => void): void {
  const onEvent = useEffectEvent(handler);
  useEffect(() => {
    const listener = (event: SocketEvent): void => onEvent(event);
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }, []);
}
