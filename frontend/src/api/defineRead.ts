import { skipToken } from "@reduxjs/toolkit/query";
import type { OutputOf, Route } from "@studiolo/contract/route";
import { useMemo } from "react";
import { useAppDispatch, useIsOffline, useMembership } from "../store/hooks";
import { useSavedCopy } from "./copies/useSavedCopy";
import type { Failure } from "./failure";
import { serverApi } from "./serverApi";
import { shownState } from "./shownState";
import { endpointName, inActiveStudio, type AppRequest } from "./studioRequest";
import { useReadFailure } from "./useReadFailure";

export interface Reading<Data> {
  data: Data | undefined;
  failure: Failure | undefined;
  isFetching: boolean;
  refetch(): Promise<unknown>;
}

export interface ReadOptions {
  /** Shows the previous request's answer until the new one arrives, as a search does. */
  keepPrevious?: boolean;
  /** Makes `isFetching` true during a refetch too, and not only until the first answer. */
  watchRefetch?: boolean;
  /** Nobody waits for it yet, so its saved copy is opened only if the server fails. */
  isAhead?: boolean;
}

export interface ReadCache<R extends Route> {
  /** Changes a cached answer ahead of the server. Returns the function that takes the change back. */
  edit(request: AppRequest<R>, change: (answer: OutputOf<R>) => void): () => void;
}

export interface ReadHook<R extends Route> {
  /** A null request asks for nothing yet. */
  (request: AppRequest<R> | null, options?: ReadOptions): Reading<OutputOf<R>>;
  useCache(): ReadCache<R>;
}

/** The hook that reads a route. It refetches whenever a write or a socket event touches the route's topics. */
export function defineRead<R extends Route>(route: R): ReadHook<R> {
  const name = endpointName(route, "read") as "read";
  const api = serverApi.injectEndpoints({
    overrideExisting: true,
    endpoints: (build) => ({
      [name]: build.query<unknown, object>({
        query: (request) => ({ route, request }),
        providesTags: route.topics,
      }),
    }),
  });
  const { useQuery } = api.endpoints[name];

  function useRead(
    request: AppRequest<R> | null,
    { keepPrevious, watchRefetch, isAhead }: ReadOptions = {},
  ): Reading<OutputOf<R>> {
    const membership = useMembership();
    const complete = request && inActiveStudio(route, request, membership);
    const isOffline = useIsOffline();
    const result = useQuery(complete ?? skipToken, {
      selectFromResult: (state) => shownState(state, watchRefetch || isOffline),
    });
    const copy = useSavedCopy(route, result.currentData ? null : complete, result.error, isAhead);
    const previous = keepPrevious && result.isFetching ? result.data : undefined;
    return {
      data: (result.currentData ?? copy ?? previous) as OutputOf<R> | undefined,
      failure: useReadFailure(result),
      isFetching: result.isFetching,
      refetch: async () => request && result.refetch(),
    };
  }

  function useCache(): ReadCache<R> {
    const membership = useMembership();
    const dispatch = useAppDispatch();
    return useMemo(() => {
      const complete = (request: object): object => inActiveStudio(route, request, membership);
      return {
        edit(request, change) {
          const update = api.util.updateQueryData(
            name,
            complete(request),
            (answer) => void change(answer as OutputOf<R>),
          );
          return dispatch(update).undo;
        },
      };
    }, [membership, dispatch]);
  }

  return Object.assign(useRead, { useCache });
}
