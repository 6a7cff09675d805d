import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text, type Ink } from "../components/Text";
import { corner, palette, space } from "../theme";

export interface Count {
  label: string;
  value: string | number;
  ink?: Ink;
}

/** A few figures on one line, above the rows that they count. */
export function CountStrip({ counts }: { counts: Count[] }): ReactNode {
  return (
    <View style={styles.strip} testID="counts">
      {counts.map(({ label, value, ink = "navy" }) => (
        <View key={label} accessible style={styles.count}>
          <Text kind="heading" ink={ink}>
            {value}
          </Text>
          <Text kind="tiny">{label}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: space.tight,
    padding: 10,
    borderRadius: corner.control,
    backgroundColor: palette.navyWash,
  },
  count: { flexGrow: 1, alignItems: "center" },
});
