import { topics } from "@studiolo/contract/events";
import { useEffect } from "react";
import { useMembership } from "../store/hooks";
import { presentDay, watchClock } from "../store/minuteClock";
import { useRefetch } from "./useRefetch";

/** Passes expire or thaw and takings start anew with the studio's day, without a write to tell of it. */
export function useMidnightRefetch(): void {
  const zone = useMembership()?.studio.timeZone;
  const refetch = useRefetch(topics);
  useEffect(() => {
    if (!zone) return;
    let day = presentDay(zone);
    return watchClock(() => {
      if (day === presentDay(zone)) return;
      day = presentDay(zone);
      void refetch();
    });
  }, [zone, refetch]);
}
