import { showToast } from "../components/overlays/overlayState";
import type { AppThunk } from "../store/thunk";
import { checkConnection } from "./checkConnection";
import type { Failure } from "./failure";

const refusal: Failure = {
  kind: "offline",
  isUnsent: true,
  message: "You are offline, so this cannot be done now. Try again once you are connected.",
};

/** Stops a write before it is sent. It looks again first, so that Retry works the moment the server is back. */
export function refuseOffline({ isQuiet }: { isQuiet: boolean }): AppThunk {
  return async (dispatch, getState) => {
    if (!getState().connection.isOffline || (await dispatch(checkConnection()))) return;
    if (!isQuiet) showToast(refusal.message, { tone: "danger" });
    throw refusal;
  };
}
