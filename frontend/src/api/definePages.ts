import { skipToken } from "@reduxjs/toolkit/query";
import type { OutputOf, Route } from "@studiolo/contract/route";
import type { List } from "@studiolo/contract/values";
import { useMemo } from "react";
import { useMembership } from "../store/hooks";
import { useSavedCopy } from "./copies/useSavedCopy";
import type { Reading, ReadOptions } from "./defineRead";
import { serverApi } from "./serverApi";
import { endpointName, inActiveStudio, type AppRequest } from "./studioRequest";
import { useReadFailure } from "./useReadFailure";

export interface PagedReading<Item> extends Reading<Item[]> {
  hasMore: boolean;
  loadMore(): Promise<unknown>;
}

type ItemOf<R extends Route> = OutputOf<R> extends List<infer Item> ? Item : never;

/** The hook that reads a paged list: `data` holds the items of every page loaded so far. */
export function definePages<R extends Route>(
  route: R,
  /** For a list that can run to thousands, whose first page is kept short. */
  laterPages: { limit?: number } = {},
): (request: AppRequest<R> | null, options?: ReadOptions) => PagedReading<ItemOf<R>> {
  const name = endpointName(route, "pages") as "pages";
  const { useInfiniteQuery } = serverApi.injectEndpoints({
    overrideExisting: true,
    endpoints: (build) => ({
      [name]: build.infiniteQuery<List<unknown>, object, string>({
        infiniteQueryOptions: { initialPageParam: "", getNextPageParam: (page) => page.next },
        query: ({ queryArg, pageParam }) => ({
          route,
          request: pageParam ? { ...queryArg, ...laterPages, after: pageParam } : queryArg,
        }),
        providesTags: route.topics,
      }),
    }),
  }).endpoints[name];

  return function usePages(request, { keepPrevious } = {}) {
    const membership = useMembership();
    const complete = request && inActiveStudio(route, request, membership);
    const result = useInfiniteQuery(complete ?? skipToken);

    const loaded = keepPrevious && result.isFetching ? result.data : result.currentData;
    const items = useMemo(() => loaded?.pages.flatMap((page) => page.items as ItemOf<R>[]), [loaded]);
    const firstPage = useSavedCopy(route, loaded ? null : complete, result.error) as
      List<ItemOf<R>> | undefined;
    return {
      data: items ?? firstPage?.items,
      failure: useReadFailure(result),
      isFetching: result.isFetching,
      refetch: async () => request && result.refetch(),
      hasMore: result.hasNextPage,
      loadMore: async () => result.hasNextPage && !result.isFetching && result.fetchNextPage(),
    };
  };
}
