import { useCallback, useInsertionEffect, useRef } from "react";

/** A handler that keeps its identity, so that a memoised part is not redrawn for it. It calls the latest version. */
export function useSteady<Given extends unknown[], Result>(
  handler: (...given: Given) => Result,
): (...given: Given) => Result {
  const latest = useRef(handler);
  useInsertionEffect(() => void (latest.current = handler));
  return useCallback((...given) => latest.current(...given), []);
}
