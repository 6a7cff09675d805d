import { useRef, useState } from "react";
import { isFailure, toFailure } from "../api/failure";
import { showToast } from "./overlays/overlayState";
import { useSteady } from "./useSteady";

/** Anything but a failed request is a fault, and goes on. */
export function showFailure(error: unknown): void {
  showToast(toFailure(error).message, { tone: "danger" });
  if (!isFailure(error)) throw error;
}

/** Runs a press handler once at a time, so that a double tap acts once. A failed request becomes a toast. */
export function useAction(action: (() => unknown) | undefined): { run(): Promise<void>; isBusy: boolean } {
  const [isBusy, setIsBusy] = useState(false);
  const isRunning = useRef(false);

  const run = useSteady(async (): Promise<void> => {
    if (isRunning.current) return;
    const outcome = action?.();
    if (!(outcome instanceof Promise)) return;
    isRunning.current = true;
    setIsBusy(true);
    try {
      await outcome;
    } catch (error) {
      showFailure(error);
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  });

  return { run, isBusy };
}
