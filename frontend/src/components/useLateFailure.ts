import { useCallback, useEffect, useRef } from "react";
import { mayHaveSaved, type Failure } from "../api/failure";
import { showToast } from "./overlays/overlayState";

/** For a part that shows a failed save by itself. If it has been closed meanwhile, the function shows a toast. */
export function useLateFailure(): (failure: Failure) => void {
  const isOpen = useRef(true);
  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);
  return useCallback((failure) => {
    const outcome = mayHaveSaved(failure) ? "That may not have been saved." : "That was not saved.";
    if (!isOpen.current) showToast(`${outcome} ${failure.message}`, { tone: "danger" });
  }, []);
}
