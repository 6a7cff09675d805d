import { useEffect, useState } from "react";

/** The value once it has stopped changing for a moment, as typed text does. */
export function useSettled<Value>(value: Value, delayMs: number = 150): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return settled;
}
