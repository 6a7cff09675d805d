import { configuredServerUrl } from "./configuredServerUrl";
import type { AppServices } from "./services";
import { socketRealtime } from "./socketRealtime";
import { tokenStore } from "./tokenStore";

/** The real services of this phone or browser. */
export function deviceServices(serverUrl: string = configuredServerUrl()): AppServices {
  return { serverUrl, tokenStore, realtime: socketRealtime(serverUrl) };
}
