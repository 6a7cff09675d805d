import type { Message, Sender } from "@studiolo/contract/inbox/routes";
import { dayOf, timeOf } from "@studiolo/contract/time";
import type { ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import type { PagedReading } from "../api/definePages";
import { Button } from "../components/Button";
import { Column, Row } from "../components/layout";
import { Loaded } from "../components/Loaded";
import { Text } from "../components/Text";
import { useStudio } from "../store/hooks";
import type { UnsentMessage } from "../store/outbox";
import { space } from "../theme";
import { Bubble } from "./Bubble";
import { recentDayText } from "./recentDayText";
import type { Outbox } from "./useOutbox";

function Unsent({ message, outbox }: { message: UnsentMessage; outbox: Outbox }): ReactNode {
  const { text, refusal } = message;
  if (outbox.isOnItsWay(message)) return <Bubble text={text} note="Sending…" isOwn />;
  const note = refusal ? `Not sent. ${refusal}` : "Not sent";
  return (
    <Column gap="hair" role="alert">
      <Bubble text={text} note={note} isOwn hasFailed />
      <Row style={styles.remedies}>
        <Button label="Edit" kind="quiet" small onPress={() => outbox.edit(message)} />
        <Button
          label="Retry"
          icon="refresh-cw"
          kind="secondary"
          small
          onPress={() => outbox.retry(message)}
        />
      </Row>
    </Column>
  );
}

function Sent({ message, earlier, side }: { message: Message; earlier?: Message; side: Sender }): ReactNode {
  const { studio, today } = useStudio();
  const day = dayOf(message.at, studio.timeZone);
  const time = timeOf(message.at, studio.timeZone);
  const startsDay = !earlier || dayOf(earlier.at, studio.timeZone) !== day;
  return (
    <View>
      {startsDay && (
        <Text kind="caps" align="center" style={styles.day}>
          {recentDayText(day, today)}
        </Text>
      )}
      <Bubble
        text={message.text}
        note={message.staffName ? `${message.staffName} · ${time}` : time}
        isOwn={message.sender === side}
      />
    </View>
  );
}

interface MessageListProps {
  messages: PagedReading<Message>;
  outbox: Outbox;
  /** Whose messages stand at the right. */
  side: Sender;
  whenEmpty?: ReactNode;
}

export function MessageList({ messages, outbox, side, whenEmpty }: MessageListProps): ReactNode {
  const items = messages.data ?? [];
  if (items.length + outbox.unsent.length === 0 || messages.failure?.kind === "refused") {
    return <Loaded reading={messages}>{() => whenEmpty}</Loaded>;
  }
  const unsent = outbox.unsent.map((message) => (
    <Unsent key={message.draftId} message={message} outbox={outbox} />
  ));
  return (
    <FlatList
      inverted
      role="log"
      aria-label="Messages"
      tabIndex={0}
      data={items}
      renderItem={({ item, index }) => <Sent message={item} earlier={items[index + 1]} side={side} />}
      ListHeaderComponent={<View style={styles.newest}>{unsent}</View>}
      ListFooterComponent={<Loaded reading={messages}>{() => null}</Loaded>}
      onEndReached={messages.loadMore}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The list is upside down, so this starts a short thread at the top.
  content: { flexGrow: 1, justifyContent: "flex-end" },
  newest: { paddingBottom: space.base },
  day: { marginTop: space.base },
  remedies: { justifyContent: "flex-end" },
});
