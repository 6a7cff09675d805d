import type { Me, Membership } from "@studiolo/contract/auth/routes";
import { moneyText } from "@studiolo/contract/currency";
import { type Day, type Instant } from "@studiolo/contract/time";
import { vocabulary, type Words } from "@studiolo/contract/vocabulary";
import { useMemo, useSyncExternalStore } from "react";
import { useDispatch, useSelector } from "react-redux";
import { activeMembership } from "./account";
import type { AppDispatch, RootState } from "./createAppStore";
import { presentDay, presentMinute, watchClock } from "./minuteClock";

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useMe(): Me {
  const me = useAppSelector((state) => state.account.me);
  if (!me) throw new Error("This screen needs a signed-in account");
  return me;
}

export function useMembership(): Membership | null {
  return useAppSelector((state) => activeMembership(state.account));
}

export function useIsOffline(): boolean {
  return useAppSelector((state) => state.connection.isOffline);
}

/** The present minute. The screen redraws as it passes. */
export function useNow(): Instant {
  return useSyncExternalStore(watchClock, presentMinute);
}

export interface ActiveStudio extends Membership {
  words: Words;
  today: Day;
  money(amount: number): string;
}

/** The studio and role chosen in the switcher. Only screens marked `worksWithoutStudio` can lack one. */
export function useStudio(): ActiveStudio {
  const membership = useMembership();
  if (!membership) throw new Error("This screen needs a studio");
  const { timeZone, field, currency } = membership.studio;
  const today = useSyncExternalStore(watchClock, () => presentDay(timeZone));
  return useMemo(
    () => ({
      ...membership,
      today,
      words: vocabulary[field],
      money: (amount) => moneyText(amount, currency),
    }),
    [membership, today, field, currency],
  );
}
