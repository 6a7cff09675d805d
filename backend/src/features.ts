import { accountFeature } from "./account/routes";
import { appointmentsFeature } from "./appointments/routes";
import { attendanceFeature } from "./attendance/routes";
import { authFeature } from "./auth/routes";
import { availabilityFeature } from "./availability/routes";
import { bookingsFeature } from "./bookings/routes";
import { botsFeature } from "./bots/routes";
import { clientsFeature } from "./clients/routes";
import { closuresFeature } from "./closures/routes";
import { exportsFeature } from "./exports/routes";
import { familiesFeature } from "./families/routes";
import { importsFeature } from "./imports/routes";
import { inboxFeature } from "./inbox/routes";
import { moneyFeature } from "./money/routes";
import { noticesFeature } from "./notices/routes";
import { ordersFeature } from "./orders/routes";
import { passesFeature } from "./passes/routes";
import { payrollFeature } from "./payroll/routes";
import { photosFeature } from "./photos/routes";
import type { Feature } from "./platform/feature";
import { regularsFeature } from "./regulars/routes";
import { remindersFeature } from "./reminders/routes";
import { requestsFeature } from "./requests/routes";
import { reviewsFeature } from "./reviews/routes";
import { scheduleFeature } from "./schedule/routes";
import { servicesFeature } from "./services/routes";
import { siteFeature } from "./site/routes";
import { staffFeature } from "./staff/routes";
import { studiosFeature } from "./studios/routes";
import { teamFeature } from "./team/routes";
import { todayFeature } from "./today/routes";

export const features: Feature[] = [
  authFeature,
  accountFeature,
  studiosFeature,
  servicesFeature,
  staffFeature,
  teamFeature,
  availabilityFeature,
  appointmentsFeature,
  scheduleFeature,
  requestsFeature,
  closuresFeature,
  bookingsFeature,
  regularsFeature,
  familiesFeature,
  attendanceFeature,
  clientsFeature,
  todayFeature,
  passesFeature,
  ordersFeature,
  moneyFeature,
  payrollFeature,
  inboxFeature,
  reviewsFeature,
  photosFeature,
  siteFeature,
  noticesFeature,
  remindersFeature,
  botsFeature,
  importsFeature,
  exportsFeature,
];
