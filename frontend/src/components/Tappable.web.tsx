import "./pressed.css";
import type { KeyboardEvent, MouseEvent, ReactNode } from "react";
import { StyleSheet, View } from "react-native-web";
import { minTarget } from "../theme";
import type { TappableProps } from "./Tappable";
import { useAction } from "./useAction";

/** The browser shows the press by itself. `Pressable` would redraw for each hover, focus, press and release. */
export function Tappable({
  spoken,
  onPress,
  role = "button",
  isChosen,
  disabled,
  style,
  ...rest
}: TappableProps): ReactNode {
  const { run } = useAction(onPress);
  const isChoice = role !== "button" && role !== "link";

  function press(event: MouseEvent | KeyboardEvent): void {
    event.stopPropagation();
    if (!disabled) run();
  }

  // Only a button is one of the browser's own elements, which keys press.
  function pressByKey(event: KeyboardEvent): void {
    if (event.key !== "Enter" && !(isChoice && event.key === " ")) return;
    event.preventDefault();
    if (!event.repeat) press(event);
  }

  return (
    <View
      {...rest}
      role={role}
      aria-label={spoken}
      aria-checked={isChoice ? Boolean(isChosen) : undefined}
      aria-current={(!isChoice && isChosen) || undefined}
      aria-disabled={disabled}
      tabIndex={disabled ? -1 : 0}
      dataSet={dimsWhenPressed}
      onClick={press}
      onKeyDown={role === "button" ? undefined : pressByKey}
      style={[styles.target, style, disabled && styles.disabled]}
    />
  );
}

const dimsWhenPressed = { dims: "" };

const styles = StyleSheet.create({
  target: { minHeight: minTarget, minWidth: minTarget, cursor: "pointer", touchAction: "manipulation" },
  disabled: { opacity: 0.6, cursor: "default" },
});
