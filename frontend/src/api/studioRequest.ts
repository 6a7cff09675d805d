import type { Membership } from "@studiolo/contract/auth/routes";
import type { RequestOf, Route } from "@studiolo/contract/route";

/** A route's request in the app. `studioId` defaults to the active studio, and `as` to the active mode. */
export type AppRequest<R extends Route> = Omit<RequestOf<R>, "studioId"> & {
  studioId?: string;
  as?: "client";
};

export function inActiveStudio(route: Route, request: object, membership: Membership | null): object {
  if (!route.path.includes(":studioId")) return request;
  return { studioId: membership?.studio.id, ...(!membership?.staffId && { as: "client" }), ...request };
}

export function endpointName(route: Route, use: "read" | "pages" | "write"): string {
  return `${use} ${route.method} ${route.path}`;
}
