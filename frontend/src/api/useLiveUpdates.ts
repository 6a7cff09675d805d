import { topics, topicsOf, type Topic } from "@studiolo/contract/events";
import { useEffect } from "react";
import { useAppServices } from "../device/services";
import { forgetSignIn } from "../store/account";
import { useAppDispatch, useAppSelector, useIsOffline } from "../store/hooks";
import { checkConnection } from "./checkConnection";
import { serverApi } from "./serverApi";
import { announceSocketEvent } from "./socketEvents";
import { announceStale } from "./staleTopics";

// One write sends several events; gathering them makes one refetch.
const gatherMs = 25;

/** Keeps what is on the screen current while the account is signed in. */
export function useLiveUpdates(): void {
  const dispatch = useAppDispatch();
  const token = useAppSelector((state) => state.account.token);
  const isOffline = useIsOffline();
  const { realtime } = useAppServices();

  useEffect(() => {
    if (!token || isOffline) return;
    const stale = new Set<Topic>();
    let timer: ReturnType<typeof setTimeout> | undefined;

    function flush(): void {
      dispatch(serverApi.util.invalidateTags([...stale]));
      announceStale([...stale]);
      stale.clear();
    }

    function refetch(changed: readonly Topic[]): void {
      if (stale.size === 0 && changed.length > 0) timer = setTimeout(flush, gatherMs);
      changed.forEach((topic) => stale.add(topic));
    }

    const disconnect = realtime.connect(token, {
      onEvent(event) {
        refetch(topicsOf(event));
        announceSocketEvent(event);
      },
      onReady: () => refetch(topics),
      onLost: () => void dispatch(checkConnection()),
      onSignedOut: () => void dispatch(forgetSignIn()),
    });
    return () => {
      clearTimeout(timer);
      disconnect();
    };
  }, [token, isOffline, realtime, dispatch]);
}
