import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../theme";
import { Text, type Ink } from "./Text";

/** A label with its value at the right, as in a breakdown. */
export function Fact({ label, value, ink }: { label: string; value: string; ink?: Ink }): ReactNode {
  return (
    <View style={styles.fact}>
      <Text ink="second" style={styles.label}>
        {label}
      </Text>
      <Text kind="strong" ink={ink} align="right">
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: "row", justifyContent: "space-between", gap: space.base },
  label: { flexShrink: 0, maxWidth: "62%" },
});
