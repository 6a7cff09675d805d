import { topics } from "@studiolo/contract/events";
import { useEffect } from "react";
import { checkConnection } from "../api/checkConnection";
import { serverApi } from "../api/serverApi";
import { watchNetwork } from "../device/network";
import { useIsInFront } from "../device/useIsInFront";
import { useAppDispatch, useIsOffline } from "../store/hooks";

const retryEveryMs = 3000;

/** Notices when the server goes away or comes back, and refetches everything once it is back. */
export function useConnectionWatch(): void {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const isInFront = useIsInFront();

  useEffect(() => {
    if (isInFront) return watchNetwork(() => void dispatch(checkConnection()));
  }, [isInFront, dispatch]);

  useEffect(() => {
    if (!isOffline) return;
    const timer = setInterval(() => void dispatch(checkConnection()), retryEveryMs);
    return () => {
      clearInterval(timer);
      dispatch(serverApi.util.invalidateTags([...topics]));
    };
  }, [isOffline, dispatch]);
}
