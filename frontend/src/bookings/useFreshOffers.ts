import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef } from "react";
import { useRefetch } from "../api/useRefetch";

const refreshEveryMs = 60_000;

/**
 * A client's socket hears nothing of other people's bookings or the studio's settings, so offers are read again on coming
 * back to the screen and while it is open. Returns the function that reads them now.
 */
export function useFreshOffers(): () => Promise<unknown> {
  const refresh = useRefetch(["schedule", "services", "studio"]);
  const wasOpen = useRef(false);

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
