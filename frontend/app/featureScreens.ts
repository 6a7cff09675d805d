import { accountScreens } from "../src/account/screens";
import { appointmentsScreens } from "../src/appointments/screens";
import { attendanceScreens } from "../src/attendance/screens";
import { availabilityScreens } from "../src/availability/screens";
import { bookingsScreens } from "../src/bookings/screens";
import { botsScreens } from "../src/bots/screens";
import { clientsScreens } from "../src/clients/screens";
import { closuresScreens } from "../src/closures/screens";
import { familiesScreens } from "../src/families/screens";
import { importsScreens } from "../src/imports/screens";
import { inboxScreens } from "../src/inbox/screens";
import { moneyScreens } from "../src/money/screens";
import type { ScreenEntry } from "../src/navigation/screenEntry";
import { noticesScreens } from "../src/notices/screens";
import { ordersScreens } from "../src/orders/screens";
import { passesScreens } from "../src/passes/screens";
import { payrollScreens } from "../src/payroll/screens";
import { photosScreens } from "../src/photos/screens";
import { requestsScreens } from "../src/requests/screens";
import { reviewsScreens } from "../src/reviews/screens";
import { scheduleScreens } from "../src/schedule/screens";
import { servicesScreens } from "../src/services/screens";
import { siteScreens } from "../src/site/screens";
import { studiosScreens } from "../src/studios/screens";
import { teamScreens } from "../src/team/screens";
import { todayScreens } from "../src/today/screens";

export const featureScreens: ScreenEntry[] = [
  ...accountScreens,
  ...appointmentsScreens,
  ...attendanceScreens,
  ...availabilityScreens,
  ...bookingsScreens,
  ...botsScreens,
  ...clientsScreens,
  ...closuresScreens,
  ...familiesScreens,
  ...importsScreens,
  ...inboxScreens,
  ...moneyScreens,
  ...noticesScreens,
  ...ordersScreens,
  ...passesScreens,
  ...payrollScreens,
  ...photosScreens,
  ...requestsScreens,
  ...reviewsScreens,
  ...scheduleScreens,
  ...servicesScreens,
  ...siteScreens,
  ...studiosScreens,
  ...teamScreens,
  ...todayScreens,
];
