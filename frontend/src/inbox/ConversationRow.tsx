import type { Conversation } from "@studiolo/contract/inbox/routes";
import { dayOf, timeOf } from "@studiolo/contract/time";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Avatar } from "../components/Avatar";
import { Icon } from "../components/Icon";
import { Column, Row } from "../components/layout";
import { StatusPill } from "../components/StatusPill";
import { Tappable } from "../components/Tappable";
import { Text } from "../components/Text";
import { goTo } from "../navigation/goTo";
import { useStudio } from "../store/hooks";
import { space } from "../theme";
import { recentDayText } from "./recentDayText";

export function ConversationRow({ thread }: { thread: Conversation }): ReactNode {
  const { studio, today } = useStudio();
  const { name, unread, lastAt } = thread;
  const day = dayOf(lastAt, studio.timeZone);
  const when = day === today ? timeOf(lastAt, studio.timeZone) : recentDayText(day, today);
  const preview = thread.lastSender === "studio" ? `You: ${thread.lastWords}` : thread.lastWords;
  const news = unread > 0 && `${unread} new`;
  const origin = thread.source === "website" && "Website enquiry";

  return (
    <Tappable
      spoken={[name, origin, news, when, preview].filter(Boolean).join(", ")}
      onPress={() => goTo("Thread", { conversationId: thread.id })}
      style={styles.row}
    >
      <Avatar name={name} />
      <Column grow gap="none">
        <Row spread>
          <Text kind="strong">{name}</Text>
          <Text kind="tiny" ink={news ? "action" : "faint"} style={styles.when}>
            {when}
          </Text>
        </Row>
        {origin && (
          <Row gap="hair">
            <Icon name="globe" size={12} ink="action" />
            <Text kind="label" ink="action">
              {origin}
            </Text>
          </Row>
        )}
        <Row spread>
          <Text kind={news ? "label" : "detail"} ink={news ? "text" : "second"} numberOfLines={2}>
            {preview}
          </Text>
          {news && <StatusPill label={news} tone="action" />}
        </Row>
      </Column>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.snug, paddingVertical: space.snug },
  when: { flexShrink: 0, alignSelf: "flex-start", marginTop: space.hair },
});
