import type { ReactNode } from "react";
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { minTarget } from "../theme";
import { useAction } from "./useAction";

export interface TappableProps {
  /** What a screen reader says. */
  spoken: string;
  onPress(): unknown;
  children: ReactNode;
  role?: "button" | "link" | "radio" | "checkbox" | "switch";
  isChosen?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** The base of everything that can be pressed but is not a `Button`. */
export function Tappable({
  spoken,
  onPress,
  role = "button",
  isChosen,
  style,
  ...rest
}: TappableProps): ReactNode {
  const { run } = useAction(onPress);
  const isChoice = role !== "button" && role !== "link";
  const state = isChoice ? { "aria-checked": Boolean(isChosen) } : isChosen && { "aria-selected": true };

  return (
    <Pressable
      {...rest}
      {...state}
      role={role}
      aria-label={spoken}
      onPress={run}
      style={({ pressed }) => [styles.target, style, (pressed || rest.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: minTarget, minWidth: minTarget },
  dimmed: { opacity: 0.6 },
});
