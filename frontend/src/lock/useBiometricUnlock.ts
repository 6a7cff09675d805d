import { useCallback, useEffect, useRef, useState } from "react";
import type { Biometrics } from "../device/services";
import { useIsInFront } from "../device/useIsInFront";
import { useAppDispatch } from "../store/hooks";
import { unlocked } from "../store/lock";

/** With `asksAtOnce` it prompts by itself once, as soon as the app is in front. */
export function useBiometricUnlock(
  biometrics: Biometrics,
  asksAtOnce: boolean,
): { ask(): Promise<void>; hasFailed: boolean } {
  const dispatch = useAppDispatch();
  const isInFront = useIsInFront();
  const [hasFailed, setHasFailed] = useState(false);
  const prompt = useRef<"never" | "open" | "closed">("never");

  const ask = useCallback(async () => {
    if (prompt.current === "open") return;
    prompt.current = "open";
    const outcome = await biometrics.ask("Unlock Studiolo").finally(() => (prompt.current = "closed"));
    setHasFailed(outcome === "failed");
    if (outcome === "passed") dispatch(unlocked());
  }, [biometrics, dispatch]);

  useEffect(() => {
    if (asksAtOnce && isInFront && prompt.current === "never") void ask();
  }, [asksAtOnce, isInFront, ask]);

  return { ask, hasFailed };
}
