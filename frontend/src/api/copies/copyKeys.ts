import type { Route } from "@studiolo/contract/route";
import { eachDay, type Day, type DayRange } from "@studiolo/contract/time";
import { copiedRoutes } from "./copiedRoutes";

/** The request holds the studio and the mode, so no copy answers for another. */
export function copyKey(route: Route, request: object): string {
  return `${route.path} ${JSON.stringify(request, Object.keys(request).sort())}`;
}

export function dayKey(route: Route, request: object, day: Day): string {
  return copyKey(route, { ...request, from: day, to: day });
}

/** The copies that together answer a request. */
export function copyKeys(route: Route, request: object): string[] {
  if (!copiedRoutes.get(route)?.byDay) return [copyKey(route, request)];
  return eachDay(request as DayRange).map((day) => dayKey(route, request, day));
}
