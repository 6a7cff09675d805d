import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../src/components/IconButton";
import { goTo } from "../src/navigation/goTo";
import { useUnreadNoticeCount } from "../src/notices/api";
import type { MenuItem } from "./menu";
import { WaitingBadge } from "./WaitingBadge";

const bell: MenuItem = {
  screen: "Notices",
  label: "Notifications",
  icon: "bell",
  useWaitingCount: useUnreadNoticeCount,
};

export function NoticesBell(): ReactNode {
  const spoken = `${bell.label}, ${useUnreadNoticeCount() || "none"} unread`;
  return (
    <View>
      <IconButton icon={bell.icon} spoken={spoken} bare onPress={() => goTo("Notices")} />
      <View aria-hidden style={styles.count}>
        <WaitingBadge item={bell} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  count: { position: "absolute", top: 2, right: 0, pointerEvents: "none" },
});
