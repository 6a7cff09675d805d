import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../src/components/IconButton";
import { goTo } from "../src/navigation/goTo";
import { useUnreadNoticeCount } from "../src/notices/api";
import { WaitingBadge } from "./WaitingBadge";

export function NoticesBell({ onNavy }: { onNavy?: boolean }): ReactNode {
  const unread = useUnreadNoticeCount();
  return (
    <View>
      <IconButton
        icon="bell"
        spoken={`Notifications, ${unread || "none"} unread`}
        ink={onNavy ? "onNavy" : "navy"}
        bare
        onPress={() => goTo("Notices")}
      />
      <View aria-hidden style={styles.count}>
        <WaitingBadge items={[]} counted={unread} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  count: { position: "absolute", top: 2, right: 0, pointerEvents: "none" },
});
