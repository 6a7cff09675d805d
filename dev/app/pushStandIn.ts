import type { PushPayload } from "@studiolo/contract/push";
import { newId } from "../../frontend/src/device/newId";
import type { AppServices } from "../../frontend/src/device/services";

const collectEveryMs = 1500;

/** Collects this device's pushes from the dev server's in-memory bus. */
export function pushStandIn(serverUrl: string): AppServices["push"] {
  const device = newId();

  async function collect(): Promise<PushPayload[]> {
    const response = await fetch(`${serverUrl}/dev/pushes/${device}/collect`, { method: "POST" });
    return response.ok ? response.json() : [];
  }

  return {
    register: async () => device,
    onReceive(handler) {
      const timer = setInterval(async () => {
        const pushes = await collect().catch(() => []);
        pushes.forEach(handler);
      }, collectEveryMs);
      return () => clearInterval(timer);
    },
  };
}
