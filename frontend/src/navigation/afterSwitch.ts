import { useEffect } from "react";
import { useAppSelector } from "../store/hooks";

const waiting: (() => void)[] = [];

/** Resolves once the navigators hold the screens of the next chosen role. */
export function afterSwitch(): Promise<void> {
  return new Promise((resolve) => waiting.push(resolve));
}

export function useAnnounceSwitch(): void {
  const chosen = useAppSelector((state) => state.account.chosen);
  useEffect(() => waiting.splice(0).forEach((resolve) => resolve()), [chosen]);
}
