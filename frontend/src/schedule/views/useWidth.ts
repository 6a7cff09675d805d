import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/** A view's width, or 0 before its first layout. A hidden screen measures 0, and keeps the width that it had. */
export function useWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  return [width, ({ nativeEvent: { layout } }) => setWidth((known) => Math.floor(layout.width) || known)];
}
