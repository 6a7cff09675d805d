import type { AppServices } from "../../frontend/src/device/services";

/** A phone has the real calendar and biometrics. */
export const browserStandIns: Partial<AppServices> = {};
