import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../theme";

/** Two date or time fields: side by side, or stacked where a browser would cut their values off. */
export function PickerPair({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.pair}>
      {Children.map(children, (child) => (
        <View style={styles.picker}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", flexWrap: "wrap", gap: space.snug },
  picker: { flexGrow: 1, flexBasis: 152 },
});
