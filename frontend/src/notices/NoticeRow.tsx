import { noticeKinds, type NoticeGroup } from "@studiolo/contract/notices/kinds";
import type { Notice } from "@studiolo/contract/notices/routes";
import { timeOf } from "@studiolo/contract/time";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "../components/Icon";
import { ListRow } from "../components/ListRow";
import { Text } from "../components/Text";
import { corner, palette, space } from "../theme";

const icons: Record<NoticeGroup, IconName> = {
  new_bookings: "user-plus",
  cancellations: "user-minus",
  inbox: "message-circle",
  schedule: "calendar",
  reviews: "star",
  sales: "credit-card",
  confirmations: "check-circle",
  changes: "calendar",
  waitlist: "list",
  reminders: "clock",
  replies: "message-circle",
  passes: "credit-card",
};

interface NoticeRowProps {
  notice: Notice;
  namesStudio: boolean;
  onPress(): unknown;
}

export function NoticeRow({ notice, namesStudio, onPress }: NoticeRowProps): ReactNode {
  const { title, body, isRead } = notice;
  const { group } = noticeKinds[notice.kind];
  const time = timeOf(notice.at, notice.timeZone);
  const origin = namesStudio ? `${time} · ${notice.studioName}` : time;
  const mark = (
    <View style={[styles.mark, !isRead && styles.unreadMark]}>
      <Icon name={group ? icons[group] : "alert-triangle"} ink={isRead ? "faint" : "action"} />
      {!isRead && <View style={styles.dot} />}
    </View>
  );
  return (
    <ListRow
      title={title}
      leading={mark}
      spoken={`${isRead ? "" : "Unread: "}${title}, ${body}, ${origin}`}
      onPress={onPress}
    >
      <Text kind="detail" ink={isRead ? "second" : "text"} numberOfLines={4}>
        {body}
      </Text>
      <Text kind="tiny" ink="faint" style={styles.origin}>
        {origin}
      </Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 36,
    height: 36,
    alignSelf: "flex-start",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.small,
    backgroundColor: palette.navyWash,
  },
  unreadMark: { backgroundColor: palette.actionTint },
  dot: {
    position: "absolute",
    top: -3,
    right: -3,
    width: 12,
    height: 12,
    borderRadius: corner.full,
    borderWidth: 2,
    borderColor: palette.white,
    backgroundColor: palette.danger,
  },
  origin: { marginTop: space.hair },
});
