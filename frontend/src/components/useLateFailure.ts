import { useCallback, useEffect, useRef } from "react";
import type { Failure } from "../api/failure";
import { showToast } from "./overlays/overlayState";

/** For a part that shows a failed save by itself. If it has been closed meanwhile, the function shows a toast. */
export function useLateFailure(): (failure: Failure) => void {
  const isOpen = useRef(true);
  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);
  return useCallback(({ kind, message }) => {
    const outcome = kind === "refused" ? "That was not saved." : "That may not have been saved.";
    if (!isOpen.current) showToast(`${outcome} ${message}`, { tone: "danger" });
  }, []);
}
