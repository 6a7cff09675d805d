import type { ReactNode } from "react";
import { Blank } from "../components/Blank";
import { Page } from "../components/Page";
import { ZoneNote } from "../components/ZoneNote";
import { useStudio } from "../store/hooks";
import { useChatMessages, useMarkChatRead, useSendChatMessage, useUnreadCount } from "./api";
import { MessageList } from "./MessageList";
import { ReplyBox } from "./ReplyBox";
import { useMarkWhenSeen } from "./useMarkWhenSeen";
import { useOutbox } from "./useOutbox";

const invitation = (
  <Blank
    icon="message-circle"
    title="No messages yet"
    text="Ask the studio anything. Its answer appears here."
  />
);

export function ChatScreen(): ReactNode {
  const { studio } = useStudio();
  const messages = useChatMessages({});
  const outbox = useOutbox(studio.id, messages.data, useSendChatMessage());
  const markChatRead = useMarkChatRead();
  useMarkWhenSeen(messages.data, useUnreadCount({}).data?.count, () => markChatRead({}));

  return (
    <Page
      area="Chat"
      title={studio.name}
      narrow
      fixed
      footer={<ReplyBox outbox={outbox} placeholder="Write a message" />}
    >
      <ZoneNote timeZone={studio.timeZone} />
      <MessageList messages={messages} outbox={outbox} side="client" whenEmpty={invitation} />
    </Page>
  );
}
