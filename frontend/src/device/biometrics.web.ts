import type { Biometrics } from "./services";

/** A browser has no lock. */
export const biometrics: Biometrics | undefined = undefined;
