import { useEffect, useRef, useState, type RefObject } from "react";

/** Where the shown week is scrolled to, for the next one to open there. */
export interface ScrollPlace {
  latestRef: RefObject<number | undefined>;
  /** Where the scrolling last paused. */
  rested?: number;
  report(top: number): void;
}

const pauseMs = 150;

export function useScrollPlace(): ScrollPlace {
  const latestRef = useRef<number>(undefined);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [rested, setRested] = useState<number>();
  useEffect(() => () => clearTimeout(timer.current), []);

  function report(top: number): void {
    latestRef.current = top;
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setRested(top), pauseMs);
  }

  return { latestRef, rested, report };
}
