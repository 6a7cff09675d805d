import { crashReporter } from "../../frontend/src/device/crashReporter";
import type { AppServices } from "../../frontend/src/device/services";
import { biometricsStandIn } from "./biometricsStandIn";
import { calendarStandIn } from "./calendarStandIn";

// Points one browser at a local receiver of crash reports, with no new export.
const localDsn = localStorage.getItem("stand-in.sentryDsn");

export const browserStandIns: Partial<AppServices> = {
  biometrics: biometricsStandIn,
  calendar: calendarStandIn(),
  ...(localDsn && { crashReporter: crashReporter(localDsn) }),
};
