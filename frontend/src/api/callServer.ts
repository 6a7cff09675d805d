import { isCancel, type AxiosResponse } from "axios";
import { forgetSignIn, hasLostRights } from "../store/account";
import { serverReached } from "../store/connection";
import type { AppThunk } from "../store/thunk";
import { checkConnection } from "./checkConnection";
import { dropCopies, saveCopies } from "./copies/saveCopies";
import { toFailure, unreachable, type Failure } from "./failure";
import { sendHttp } from "./http";
import { toAxiosConfig, type ServerCall } from "./serverCall";

/** Tells a server that is away from a request that failed by itself, and reports the second. */
function explainFault({ route }: ServerCall, failure: Failure): AppThunk<Promise<Failure>> {
  return async (dispatch, getState, { crashReporter }) => {
    const isAway = getState().connection.isOffline || !(await dispatch(checkConnection()));
    if (failure.status || !isAway) {
      crashReporter?.reportFailedRequest({ method: route.method, path: route.path, status: failure.status });
    }
    return isAway ? unreachable : { ...failure, kind: "broken" };
  };
}

/** Every request of the app passes through here. Rejects with a `Failure`. */
export function callServer(
  call: ServerCall,
  signal?: AbortSignal,
): AppThunk<Promise<AxiosResponse<unknown>>> {
  return async (dispatch, getState, services) => {
    const asker = getState().account;
    const askedAt = new Date().toISOString();

    async function fail(error: unknown): Promise<never> {
      const failure = toFailure(error);
      if (isCancel(error) || asker.token !== getState().account.token) throw failure;
      if (failure.kind !== "refused") throw await dispatch(explainFault(call, failure));
      if (failure.code === "signed_out") void dispatch(forgetSignIn());
      if (failure.code === "not_found") dispatch(dropCopies(call));
      throw failure;
    }

    const response = await sendHttp(services, { ...toAxiosConfig(call, asker.token), signal }).catch(fail);
    const { account, connection } = getState();
    if (connection.isOffline) dispatch(serverReached(true));
    if (account.token === asker.token && !hasLostRights(asker, account)) {
      dispatch(saveCopies(call, response.data, askedAt));
    }
    return response;
  };
}
