import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef } from "react";
import { serverApi } from "../api/serverApi";
import { useAppDispatch } from "../store/hooks";

const refreshEveryMs = 60_000;

/**
 * A client's socket hears nothing of other people's bookings, so free places and times are read again on coming
 * back to the screen and while it is open. Returns the function that reads them now.
 */
export function useFreshOffers(): () => Promise<unknown> {
  const dispatch = useAppDispatch();
  const wasOpen = useRef(false);

  const refresh = useCallback(() => {
    dispatch(serverApi.util.invalidateTags(["schedule", "services"]));
    return Promise.all(dispatch(serverApi.util.getRunningQueriesThunk()));
  }, [dispatch]);

  useFocusEffect(
    useCallback(() => {
      if (wasOpen.current) void refresh();
      wasOpen.current = true;
      const timer = setInterval(refresh, refreshEveryMs);
      return () => clearInterval(timer);
    }, [refresh]),
  );
  return refresh;
}
