import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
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

export function TabBar({ state, insets }: BottomTabBarProps): ReactNode {
  const everything = useMenu().flatMap(({ items }) => items);
  const tabs = everything.filter(({ screen }) => tabNames.includes(screen));
  // Notifications are counted on the bell.
  const behindMenu = everything.filter((item) => !tabs.includes(item) && item.screen !== "Notices");
  const isKeyboardOpen = useIsKeyboardOpen();
  if (useLayout().hasSidebar || isKeyboardOpen) return null;
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {[...tabs, menuTab].map((item) => {
        const isChosen = state.routes[state.index]?.name === item.screen;
        const ink = isChosen ? "action" : "faint";
        return (
          <Tappable
            key={item.screen}
            spoken={item.label}
            isChosen={isChosen}
            onPress={() => goTo(item.screen)}
            style={styles.tab}
          >
            <Icon name={item.icon} size={22} ink={ink} />
            <Text kind="tiny" ink={ink} maxFontSizeMultiplier={1.3}>
              {item.label}
            </Text>
            <View style={styles.badge}>
              <WaitingBadge items={item === menuTab ? behindMenu : [item]} />
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: 1, borderColor: palette.line, backgroundColor: palette.white },
  tab: { flex: 1, height: tabBarHeight - 1, alignItems: "center", justifyContent: "center", gap: space.hair },
  badge: { position: "absolute", top: space.tight, left: "54%" },
});
