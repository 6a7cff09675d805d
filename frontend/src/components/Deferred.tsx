import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { afterPaint } from "./afterPaint";

interface DeferredProps {
  /** Draws it at once after all. */
  isInView?: boolean;
  children: ReactNode;
}

/** A part that is first drawn once what stands around it is on the screen. */
export function Deferred({ isInView = false, children }: DeferredProps): ReactNode {
  const [isDue, setIsDue] = useState(isInView);
  // `useDeferredValue` would draw it in slices, which takes longer beside an animation.
  useEffect(() => afterPaint(() => setIsDue(true)), []);
  return isDue ? children : <View testID="deferred" />;
}
