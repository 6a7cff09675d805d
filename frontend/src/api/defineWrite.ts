import type { OutputOf, Route } from "@studiolo/contract/route";
import { useCallback, useState } from "react";
import { newId } from "../device/newId";
import { useAppDispatch, useMembership } from "../store/hooks";
import { toFailure } from "./failure";
import { refuseOffline } from "./refuseOffline";
import { requestKeys } from "./requestKeys";
import { serverApi } from "./serverApi";
import type { ServerCall, UploadFile } from "./serverCall";
import { announceStale } from "./staleTopics";
import { endpointName, inActiveStudio, type AppRequest } from "./studioRequest";

/** Resolves to the route's answer, or rejects with a `Failure`. Buttons and forms show those by themselves. */
export type Write<R extends Route> = (
  request: AppRequest<R> & (R extends { upload: object } ? { file: UploadFile } : unknown),
  options?: Pick<ServerCall, "onProgress" | "idempotencyKey">,
) => Promise<OutputOf<R>>;

interface WriteOptions {
  /** For a write that the person did not ask for: offline it is refused without the toast. */
  isQuiet?: boolean;
}

/** The hook that calls a writing route, and then refetches what depends on its topics. */
export function defineWrite<R extends Route>(
  route: R,
  { isQuiet = false }: WriteOptions = {},
): () => Write<R> {
  const name = endpointName(route, "write") as "write";
  const { initiate } = serverApi.injectEndpoints({
    overrideExisting: true,
    endpoints: (build) => ({
      // A refusal refetches too: it often means that the screen was out of date.
      [name]: build.mutation<unknown, Omit<ServerCall, "route">>({
        query: (call) => ({ ...call, route }),
        invalidatesTags: route.topics,
      }),
    }),
  }).endpoints[name];

  return function useWrite() {
    const dispatch = useAppDispatch();
    const membership = useMembership();
    const [beginAttempt] = useState(() => requestKeys(route, newId));

    return useCallback<Write<R>>(
      async (given, options) => {
        await dispatch(refuseOffline({ isQuiet }));
        const request = inActiveStudio(route, given, membership);
        const { idempotencyKey, end } = beginAttempt(request);

        const { data, error } = await dispatch(
          initiate({ request, idempotencyKey, ...options }, { track: false }),
        );
        announceStale(route.topics);
        const failure = error && toFailure(error);
        end(failure);
        if (failure) throw failure;
        return data as OutputOf<R>;
      },
      [dispatch, membership, beginAttempt],
    );
  };
}
