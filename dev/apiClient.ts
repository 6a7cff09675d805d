import type { ErrorBody } from "@studiolo/contract/Refusal";
import { toHttpCall, type OutputOf, type RequestOf, type Route } from "@studiolo/contract/route";
import { routes, type RouteName } from "@studiolo/contract/routeTable";

export interface ClientOptions {
  url: string;
  token?: string;
  studioId?: string;
  as?: "client";
  idempotencyKey?: string;
}

type RouteOf<Name extends RouteName> = (typeof routes)[Name];
type Calls = {
  [Name in RouteName]: (
    request?: Omit<RequestOf<RouteOf<Name>>, "studioId"> & { file?: File },
  ) => Promise<OutputOf<RouteOf<Name>>>;
};

/** The API as one function for each route, for the demo studios, tests and benchmarks. */
export type ApiClient = Calls & {
  options: ClientOptions;
  with(options: Partial<ClientOptions>): ApiClient;
  requestFor(name: RouteName, request?: object): Request;
  /** The bare response, whatever its status. */
  send(name: RouteName, request?: object): Promise<Response>;
};

const namedRoutes = Object.entries<Route>(routes);

function asForm(body: Record<string, unknown>): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(body)) {
    if (value !== undefined) form.append(name, value instanceof File ? value : String(value));
  }
  return form;
}

function requestFor(
  { url, token, studioId, as, idempotencyKey }: ClientOptions,
  route: Route,
  request?: object,
): Request {
  const { method, path, query, body } = toHttpCall(route, {
    ...(route.path.includes(":studioId") && { studioId, as }),
    ...request,
  });
  const address = new URL(path, url);
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) address.searchParams.set(name, String(value));
  }
  const headers = {
    ...(token && { Authorization: `Bearer ${token}` }),
    ...(idempotencyKey && { "Idempotency-Key": idempotencyKey }),
    ...(!route.upload && { "Content-Type": "application/json" }),
  };
  return new Request(address, {
    method,
    headers,
    body: body && (route.upload ? asForm(body) : JSON.stringify(body)),
  });
}

async function call(options: ClientOptions, route: Route, request?: object): Promise<unknown> {
  const response = await fetch(requestFor(options, route, request));
  if (response.ok) return route.download ? response.text() : response.json();
  const refusal = (await response.json()) as ErrorBody;
  throw Object.assign(new Error(refusal.message), refusal, { status: response.status, route: route.path });
}

/** A refused call throws an error with the answer's `status`, `code`, `message`, `fields` and `details`. */
export function apiClient(options: ClientOptions): ApiClient {
  const client: Omit<ApiClient, RouteName> & Record<string, unknown> = {
    options,
    with: (changes) => apiClient({ ...options, ...changes }),
    requestFor: (name, request) => requestFor(options, routes[name], request),
    send: (name, request) => fetch(requestFor(options, routes[name], request)),
  };
  for (const [name, route] of namedRoutes) client[name] = (request?: object) => call(options, route, request);
  return client as ApiClient;
}
