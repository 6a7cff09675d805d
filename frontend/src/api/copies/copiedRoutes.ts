import type { Route } from "@studiolo/contract/route";
import { routes } from "@studiolo/contract/routeTable";
import { datedItems, freeTime, type DaySplit } from "./daySplits";

export interface CopyRule {
  /** Drawn before the server has answered. Nothing that fills a form is, or the form would save old values. */
  drawsAtOnce?: boolean;
  /** Kept day by day, so that any range of kept days can be put together. */
  byDay?: DaySplit;
  /** Each item of the list is also kept as the answer of this route. */
  itemsAs?: { route: Route; idName: string };
  /** The list itself is not kept. */
  itemsOnly?: boolean;
  /** The answer has a `date`, and would mislead on any other. */
  isOfOneDay?: boolean;
}

/** What opens offline. */
export const copiedRoutes = new Map<Route, CopyRule>([
  [routes.listSessions, { drawsAtOnce: true, byDay: datedItems }],
  [routes.listFreeTime, { drawsAtOnce: true, byDay: freeTime }],
  [routes.listRegisters, { itemsAs: { route: routes.getSession, idName: "sessionId" }, itemsOnly: true }],
  [routes.getSession, {}],
  [routes.getToday, { isOfOneDay: true }],
  [routes.listServices, {}],
  [routes.listStaff, {}],
  [
    routes.listMyBookings,
    { drawsAtOnce: true, itemsAs: { route: routes.getMyBooking, idName: "bookingId" } },
  ],
  [routes.getMyBooking, {}],
  [routes.listMyWaitlist, { drawsAtOnce: true }],
  [routes.listMyPasses, { drawsAtOnce: true }],
  [routes.getPass, {}],
]);
