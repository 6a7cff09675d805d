import type { OutputOf, Route } from "@studiolo/contract/route";
import { activeMembership } from "../store/account";
import type { AppThunk } from "../store/thunk";
import { callServer } from "./callServer";
import { inActiveStudio, type AppRequest } from "./studioRequest";

/** Reads a route once, for work that no screen shows. */
export function fetchAnswer<R extends Route>(route: R, given: AppRequest<R>): AppThunk<Promise<OutputOf<R>>> {
  return async (dispatch, getState) => {
    const request = inActiveStudio(route, given, activeMembership(getState().account));
    return (await dispatch(callServer({ route, request }))).data as OutputOf<R>;
  };
}
