import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../src/components/Text";
import { corner, palette } from "../src/theme";
import type { MenuItem } from "./menu";

function Count({ useCount }: { useCount(): number | undefined }): ReactNode {
  const count = useCount();
  if (!count) return null;
  return (
    <View style={styles.badge} testID="waiting-count">
      <Text kind="tiny" ink="white" numberOfLines={1}>
        {count > 99 ? "99+" : count}
      </Text>
    </View>
  );
}

export function WaitingBadge({ item }: { item: MenuItem }): ReactNode {
  return item.useWaitingCount && <Count key={item.screen} useCount={item.useWaitingCount} />;
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    alignItems: "center",
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: corner.full,
    backgroundColor: palette.danger,
  },
});
