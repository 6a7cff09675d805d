import Constants from "expo-constants";
import { biometrics } from "./biometrics";
import { calendar } from "./calendar";
import { configuredServerUrl } from "./configuredServerUrl";
import { crashReporter } from "./crashReporter";
import type { AppServices } from "./services";
import { socketRealtime } from "./socketRealtime";
import { tokenStore } from "./tokenStore";

/** The real services of this phone or browser. */
export function deviceServices(serverUrl: string = configuredServerUrl()): AppServices {
  return {
    serverUrl,
    // Expo's own fetch rejects React Native's file parts.
    httpAdapter: "xhr",
    tokenStore,
    realtime: socketRealtime(serverUrl),
    biometrics,
    calendar,
    crashReporter: crashReporter(Constants.expoConfig?.extra?.sentryDsn),
  };
}
