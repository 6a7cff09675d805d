import type { Conversation } from "@studiolo/contract/inbox/routes";
import type { ReactNode } from "react";
import { phoneText } from "../cards/phoneText";
import { Banner } from "../components/Banner";
import { Loaded } from "../components/Loaded";
import { Page } from "../components/Page";
import { Text } from "../components/Text";
import { ZoneNote } from "../components/ZoneNote";
import { useParams } from "../navigation/goTo";
import { useStudio } from "../store/hooks";
import { useConversation, useMarkThreadRead, useReplyInThread, useThreadMessages } from "./api";
import { MessageList } from "./MessageList";
import { ReplyBox } from "./ReplyBox";
import { ThreadActions } from "./ThreadActions";
import { useMarkWhenSeen } from "./useMarkWhenSeen";
import { useOutbox, type Outbox } from "./useOutbox";

function WayToAnswer({ thread, outbox }: { thread: Conversation; outbox: Outbox }): ReactNode {
  const isEnquiry = thread.source === "website";
  if (isEnquiry && !thread.email && thread.phone) {
    return <Banner icon="phone" text={`They left no e-mail. Call ${phoneText(thread.phone)} to answer.`} />;
  }
  return (
    <>
      {isEnquiry && <Text kind="detail">Your reply goes by e-mail to {thread.email}</Text>}
      <ReplyBox outbox={outbox} placeholder="Write a reply" />
    </>
  );
}

export function ThreadScreen(): ReactNode {
  const { studio } = useStudio();
  const { conversationId } = useParams<"Thread">();
  const reading = useConversation({ conversationId });
  const thread = reading.data;
  const messages = useThreadMessages({ conversationId });
  const replyInThread = useReplyInThread();
  const markThreadRead = useMarkThreadRead();
  const outbox = useOutbox(conversationId, messages.data, (reply, options) =>
    replyInThread({ ...reply, conversationId }, options),
  );
  useMarkWhenSeen(messages.data, thread?.unread, () => markThreadRead({ conversationId }));

  return (
    <Page
      area={thread?.source === "website" ? "Website enquiry" : "Inbox"}
      title={thread?.name ?? "Conversation"}
      narrow
      fixed
      footer={thread && <WayToAnswer thread={thread} outbox={outbox} />}
    >
      <Loaded reading={reading}>
        {(loaded) => (
          <>
            <ThreadActions thread={loaded} />
            <ZoneNote timeZone={studio.timeZone} />
            <MessageList messages={messages} outbox={outbox} side="studio" />
          </>
        )}
      </Loaded>
    </Page>
  );
}
