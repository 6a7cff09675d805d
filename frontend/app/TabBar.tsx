import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "../src/components/Icon";
import { Tappable } from "../src/components/Tappable";
import { Text } from "../src/components/Text";
import { tabBarHeight, useLayout } from "../src/components/useLayout";
import { useIsKeyboardOpen } from "../src/device/useIsKeyboardOpen";
import { goTo } from "../src/navigation/goTo";
import { tabNames } from "../src/navigation/screenEntry";
import { palette, space } from "../src/theme";
import { useMenu, type MenuItem } from "./menu";
import { WaitingBadge } from "./WaitingBadge";

const menuTab: MenuItem = { screen: "Menu", label: "Menu", icon: "menu" };

const isTab = ({ screen }: MenuItem): boolean => tabNames.includes(screen);

const TabBadge = memo(function TabBadge({ item }: { item: MenuItem }): ReactNode {
  const everything = useMenu().flatMap(({ items }) => items);
  // Notifications are counted on the bell.
  const behindMenu = everything.filter((other) => !isTab(other) && other.screen !== "Notices");
  return (
    <View style={styles.badge}>
      <WaitingBadge items={item === menuTab ? behindMenu : [item]} />
    </View>
  );
});

const TabButton = memo(function TabButton({
  item,
  isChosen,
}: {
  item: MenuItem;
  isChosen: boolean;
}): ReactNode {
  const ink = isChosen ? "action" : "faint";
  return (
    <Tappable spoken={item.label} isChosen={isChosen} onPress={() => goTo(item.screen)} style={styles.tab}>
      <Icon name={item.icon} size={22} ink={ink} />
      <Text kind="tiny" ink={ink} maxFontSizeMultiplier={1.3}>
        {item.label}
      </Text>
      <TabBadge item={item} />
    </Tappable>
  );
});

export function TabBar({ state, insets }: BottomTabBarProps): ReactNode {
  const tabs = useMenu().flatMap(({ items }) => items.filter(isTab));
  const isKeyboardOpen = useIsKeyboardOpen();
  if (useLayout().hasSidebar || isKeyboardOpen) return null;
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {[...tabs, menuTab].map((item) => (
        <TabButton key={item.screen} item={item} isChosen={state.routes[state.index]?.name === item.screen} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: 1, borderColor: palette.line, backgroundColor: palette.white },
  tab: { flex: 1, height: tabBarHeight - 1, alignItems: "center", justifyContent: "center", gap: space.hair },
  badge: { position: "absolute", top: space.tight, left: "54%" },
});
