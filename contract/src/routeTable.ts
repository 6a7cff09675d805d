import { accountRoutes } from "./account/routes";
import { appointmentsRoutes } from "./appointments/routes";
import { attendanceRoutes } from "./attendance/routes";
import { authRoutes } from "./auth/routes";
import { availabilityRoutes } from "./availability/routes";
import { bookingsRoutes } from "./bookings/routes";
import { botsRoutes } from "./bots/routes";
import { clientsRoutes } from "./clients/routes";
import { closuresRoutes } from "./closures/routes";
import { exportsRoutes } from "./exports/routes";
import { familiesRoutes } from "./families/routes";
import { importsRoutes } from "./imports/routes";
import { inboxRoutes } from "./inbox/routes";
import { moneyRoutes } from "./money/routes";
import { noticesRoutes } from "./notices/routes";
import { ordersRoutes } from "./orders/routes";
import { passesRoutes } from "./passes/routes";
import { payrollRoutes } from "./payroll/routes";
import { photosRoutes } from "./photos/routes";
import { regularsRoutes } from "./regulars/routes";
import { requestsRoutes } from "./requests/routes";
import { reviewsRoutes } from "./reviews/routes";
import { scheduleRoutes } from "./schedule/routes";
import { servicesRoutes } from "./services/routes";
import { siteRoutes } from "./site/routes";
import { staffRoutes } from "./staff/routes";
import { studiosRoutes } from "./studios/routes";
import { teamRoutes } from "./team/routes";
import { todayRoutes } from "./today/routes";

/** Every route of the API. The server binds exactly these. */
export const routes = {
  ...authRoutes,
  ...accountRoutes,
  ...studiosRoutes,
  ...servicesRoutes,
  ...staffRoutes,
  ...teamRoutes,
  ...availabilityRoutes,
  ...appointmentsRoutes,
  ...scheduleRoutes,
  ...requestsRoutes,
  ...closuresRoutes,
  ...bookingsRoutes,
  ...regularsRoutes,
  ...familiesRoutes,
  ...attendanceRoutes,
  ...clientsRoutes,
  ...todayRoutes,
  ...passesRoutes,
  ...ordersRoutes,
  ...moneyRoutes,
  ...payrollRoutes,
  ...inboxRoutes,
  ...reviewsRoutes,
  ...photosRoutes,
  ...siteRoutes,
  ...noticesRoutes,
  ...botsRoutes,
  ...importsRoutes,
  ...exportsRoutes,
};

export type RouteName = keyof typeof routes;
