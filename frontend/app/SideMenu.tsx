import { memo, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Icon } from "../src/components/Icon";
import { Column, Row } from "../src/components/layout";
import { Mark } from "../src/components/Mark";
import { Tappable } from "../src/components/Tappable";
import { Text } from "../src/components/Text";
import { startFrom } from "../src/navigation/goTo";
import { SwitcherButton } from "../src/studios/SwitcherButton";
import { corner, palette, space } from "../src/theme";
import { useMenu, type MenuItem } from "./menu";
import { NoticesBell } from "./NoticesBell";
import { useCurrentMenuItem } from "./useCurrentMenuItem";
import { WaitingBadge } from "./WaitingBadge";

const SidebarItem = memo(function SidebarItem({
  item,
  isChosen,
}: {
  item: MenuItem;
  isChosen: boolean;
}): ReactNode {
  const ink = isChosen ? "text" : "onNavy";
  return (
    <Tappable
      spoken={item.label}
      isChosen={isChosen}
      onPress={() => startFrom(item.screen)}
      style={[styles.item, isChosen && styles.chosen]}
    >
      <Icon name={item.icon} ink={ink} />
      <Text kind="label" ink={ink} style={styles.label}>
        {item.label}
      </Text>
      <WaitingBadge items={[item]} />
    </Tappable>
  );
});

export function SideMenu(): ReactNode {
  const menu = useMenu();
  const current = useCurrentMenuItem(menu.flatMap(({ items }) => items));
  return (
    <View role="navigation" style={styles.sidebar}>
      <Column gap="base" style={styles.head}>
        <Row spread>
          <Mark onNavy />
          <NoticesBell onNavy />
        </Row>
        <SwitcherButton onNavy />
      </Column>
      <ScrollView contentContainerStyle={styles.groups}>
        {menu.map(({ title, items }) => (
          <View key={title}>
            <Text kind="caps" ink="onNavyFaint" style={styles.groupTitle}>
              {title}
            </Text>
            {items.map((item) => (
              <SidebarItem key={item.screen} item={item} isChosen={item === current} />
            ))}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: 256, backgroundColor: palette.navy },
  head: { padding: space.base },
  groups: { gap: space.snug, paddingHorizontal: space.tight, paddingBottom: space.base },
  groupTitle: { paddingHorizontal: space.snug, paddingVertical: space.hair },
  item: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.snug,
    paddingHorizontal: space.snug,
    borderRadius: corner.small,
  },
  chosen: { backgroundColor: palette.cyan },
  label: { flex: 1, fontSize: 14 },
});
