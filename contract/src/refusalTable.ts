import { accountRefusals } from "./account/refusals";
import { appointmentsRefusals } from "./appointments/refusals";
import { authRefusals } from "./auth/refusals";
import { bookingsRefusals } from "./bookings/refusals";
import { botsRefusals } from "./bots/refusals";
import { clientsRefusals } from "./clients/refusals";
import { closuresRefusals } from "./closures/refusals";
import { commonRefusals } from "./commonRefusals";
import { familiesRefusals } from "./families/refusals";
import { importsRefusals } from "./imports/refusals";
import { inboxRefusals } from "./inbox/refusals";
import { moneyRefusals } from "./money/refusals";
import { noticesRefusals } from "./notices/refusals";
import { ordersRefusals } from "./orders/refusals";
import { passesRefusals } from "./passes/refusals";
import { payrollRefusals } from "./payroll/refusals";
import { photosRefusals } from "./photos/refusals";
import { regularsRefusals } from "./regulars/refusals";
import { requestsRefusals } from "./requests/refusals";
import { reviewsRefusals } from "./reviews/refusals";
import { scheduleRefusals } from "./schedule/refusals";
import { servicesRefusals } from "./services/refusals";
import { siteRefusals } from "./site/refusals";
import { staffRefusals } from "./staff/refusals";
import { studiosRefusals } from "./studios/refusals";
import { teamRefusals } from "./team/refusals";

/** Every refusal, by its stable code. */
export const refusalTable = {
  ...commonRefusals,
  ...authRefusals,
  ...accountRefusals,
  ...studiosRefusals,
  ...servicesRefusals,
  ...staffRefusals,
  ...teamRefusals,
  ...appointmentsRefusals,
  ...scheduleRefusals,
  ...requestsRefusals,
  ...closuresRefusals,
  ...bookingsRefusals,
  ...regularsRefusals,
  ...familiesRefusals,
  ...clientsRefusals,
  ...passesRefusals,
  ...ordersRefusals,
  ...moneyRefusals,
  ...payrollRefusals,
  ...inboxRefusals,
  ...reviewsRefusals,
  ...photosRefusals,
  ...siteRefusals,
  ...noticesRefusals,
  ...botsRefusals,
  ...importsRefusals,
};
