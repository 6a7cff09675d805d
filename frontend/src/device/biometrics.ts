import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from "expo-local-authentication";
import type { Biometrics } from "./services";

const dismissals = ["user_cancel", "system_cancel", "app_cancel"];

export const biometrics: Biometrics | undefined = {
  isSetUp: async () => (await hasHardwareAsync()) && isEnrolledAsync(),
  async ask(promptMessage) {
    // The fallback is our e-mail code: whoever borrows a phone often knows its passcode.
    const result = await authenticateAsync({
      promptMessage,
      disableDeviceFallback: true,
      fallbackLabel: "Use an e-mail code",
    });
    if (result.success) return "passed";
    return dismissals.includes(result.error) ? "dismissed" : "failed";
  },
};
