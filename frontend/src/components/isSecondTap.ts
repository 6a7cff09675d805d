import type { GestureResponderEvent } from "react-native";

interface Tap {
  button: unknown;
  label: string;
  x: number;
  y: number;
  at: number;
}

const doubleTap = { ms: 450, points: 16 };
let lastTap: Tap | undefined;

/** When a tap clears its row from a list, the next row's button slides under the second half of a double tap. */
export function isSecondTap(button: unknown, label: string, event: GestureResponderEvent): boolean {
  const first = lastTap;
  const tap = { button, label, x: event.nativeEvent.pageX, y: event.nativeEvent.pageY, at: event.timeStamp };
  // A keyboard or a screen reader presses at no point, and means the button that it is on.
  if (!tap.x && !tap.y) return false;
  lastTap = tap;
  if (!first || first.button === button || first.label !== label) return false;
  return tap.at - first.at < doubleTap.ms && Math.hypot(tap.x - first.x, tap.y - first.y) < doubleTap.points;
}
