import type { Route } from "@studiolo/contract/route";
import { routes } from "@studiolo/contract/routeTable";
import { datedItems, type DaySplit } from "./daySplits";

export interface CopyRule {
  /** Drawn before the server has answered. Nothing that fills a form is, or the form would save old values. */
  drawsAtOnce?: boolean;
  /** Kept day by day, so that any range of kept days can be put together. */
  byDay?: DaySplit;
  /** Each item of the list is also kept as the answer of this route. */
  itemsAs?: { route: Route; idName: string };
  /** The list itself is not kept. */
  itemsOnly?: boolean;
}

/** What opens offline. */
export const copiedRoutes = new Map<Route, CopyRule>([
  [routes.listSessions, { drawsAtOnce: true, byDay: datedItems }],
  [routes.listServices, {}],
  [routes.listStaff, {}],
]);
