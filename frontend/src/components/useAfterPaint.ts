import { useEffect, useState } from "react";
import { afterPaint } from "./afterPaint";

/** The value as it was last painted, for work that must not hold a change back from the screen. */
export function useAfterPaint<Value extends string | boolean | undefined>(value: Value): Value {
  const [painted, setPainted] = useState(value);
  useEffect(() => {
    if (value !== painted) return afterPaint(() => setPainted(value));
  }, [value, painted]);
  return painted;
}
