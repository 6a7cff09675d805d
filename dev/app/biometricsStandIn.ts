import type { Biometrics } from "../../frontend/src/device/services";
import { systemPrompt } from "./systemPrompt";

const outcomes = { Match: "passed", "No match": "failed", Dismiss: "dismissed" } as const;

export const biometricsStandIn: Biometrics = {
  isSetUp: async () => true,
  async ask(reason) {
    const labels = Object.keys(outcomes) as (keyof typeof outcomes)[];
    return outcomes[await systemPrompt("biometric-prompt", `Stand-in biometrics: ${reason}`, labels)];
  },
};
