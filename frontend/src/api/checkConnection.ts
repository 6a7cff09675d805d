import { serverReached } from "../store/connection";
import type { AppThunk } from "../store/thunk";
import { sendHttp } from "./http";

const patienceMs = 5000;
let checking: Promise<boolean> | undefined;

/** Asks whether the server is there. Only this can put the app offline, so one failing route never does. */
export function checkConnection(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, services) => {
    checking ??= sendHttp(services, { url: "/health", timeout: patienceMs }).then(
      () => true,
      () => false,
    );
    const isReached = await checking;
    checking = undefined;
    dispatch(serverReached(isReached));
    return isReached;
  };
}
