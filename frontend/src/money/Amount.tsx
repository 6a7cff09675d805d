import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Text, type Ink } from "../components/Text";

/** A figure at the end of a row. The text beside it wraps; the figure never does. */
export function Amount({ text, ink, isVoid }: { text: string; ink?: Ink; isVoid?: boolean }): ReactNode {
  return (
    <Text kind="strong" ink={isVoid ? "faint" : ink} style={[styles.amount, isVoid && styles.void]}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  amount: { flexShrink: 0, fontVariant: ["tabular-nums"] },
  void: { textDecorationLine: "line-through" },
});
