import { Refusal } from "@studiolo/contract/Refusal";
import type { InputOf, OutputOf, Route } from "@studiolo/contract/route";
import { routes, type RouteName } from "@studiolo/contract/routeTable";

type RouteOf<Name extends RouteName> = (typeof routes)[Name];

export type FakeAnswers = {
  [Name in RouteName]?: (input: InputOf<RouteOf<Name>>) => OutputOf<RouteOf<Name>>;
};

function findRoute(method: string, path: string) {
  for (const [name, route] of Object.entries<Route>(routes)) {
    const match = new RegExp(`^${route.path.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`).exec(path);
    if (match && route.method === method.toUpperCase()) return { name, route, params: match.groups };
  }
  throw new Error(`No route is declared for ${method} ${path}`);
}

/** The REST routes in memory, as an axios adapter. Requests and answers pass through the contract's schemas. */
export function fakeServer(answers: FakeAnswers) {
  function answer({ method, url, params: query, data: body }) {
    if (url === "/health") return { ok: true };
    const { name, route, params } = findRoute(method, url);
    const input = route.input?.parse(body ? JSON.parse(body) : query);
    if (answers[name]) return route.output.parse(answers[name]({ ...params, ...input }));
    // A list or count that the sample has no rows for is empty.
    const empty = route.output.safeParse({ items: [], count: 0, total: 0 });
    if (route.method === "GET" && empty.success) return empty.data;
    throw new Error(`The fake server has no answer for ${name}: add one to sampleAnswers.ts`);
  }

  const server = {
    isDown: false,
    /** The next request that this picks gets a 500. */
    breaksOnce: undefined as ((config) => boolean) | undefined,
    /** Answers wait for this, as on a slow network. */
    delay: undefined as Promise<unknown> | undefined,
    delayed: [] as string[],
    faults: [] as string[],

    async adapter(config) {
      if (server.isDown) throw { isAxiosError: true };
      if (server.breaksOnce?.(config)) {
        server.breaksOnce = undefined;
        throw { isAxiosError: true, response: { status: 500 } };
      }
      try {
        const data = answer(config);
        if (server.delay) server.delayed.push(config.url);
        await server.delay;
        return { status: 200, data, headers: {}, config };
      } catch (error) {
        const isRefusal = error instanceof Refusal;
        if (!isRefusal) server.faults.push(`${config.url}: ${error.message}`);
        const response = isRefusal ? { status: error.status, data: error.toBody() } : { status: 500 };
        throw { isAxiosError: true, response };
      }
    },
  };
  return server;
}
