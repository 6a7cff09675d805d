import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../src/components/Text";
import { corner, palette } from "../src/theme";
import type { MenuItem } from "./menu";

interface WaitingBadgeProps {
  items: MenuItem[];
  counted?: number;
}

/** Each count is a hook, so each is added by a component of its own. */
function AddCount({
  useCount,
  items,
  counted = 0,
}: WaitingBadgeProps & { useCount(): number | undefined }): ReactNode {
  return <WaitingBadge items={items} counted={counted + (useCount() ?? 0)} />;
}

/** How much waits behind the items together. */
export function WaitingBadge({ items, counted = 0 }: WaitingBadgeProps): ReactNode {
  const [next, ...rest] = items.filter((item) => item.useWaitingCount);
  if (next?.useWaitingCount) {
    return <AddCount key={next.screen} useCount={next.useWaitingCount} items={rest} counted={counted} />;
  }
  if (counted === 0) return null;
  return (
    <View style={styles.badge} testID="waiting-count">
      <Text kind="tiny" ink="white" numberOfLines={1}>
        {counted > 99 ? "99+" : counted}
      </Text>
    </View>
  );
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
