import type { ConversationSource } from "@studiolo/contract/inbox/routes";
import { useState, type ReactNode } from "react";
import { Blank } from "../components/Blank";
import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { Chips, type Option } from "../components/Chip";
import { RowList } from "../components/ListRow";
import { Loaded } from "../components/Loaded";
import { Page } from "../components/Page";
import { goTo } from "../navigation/goTo";
import { useStudio } from "../store/hooks";
import { useConversationPages } from "./api";
import { ConversationRow } from "./ConversationRow";

const filters: Option<ConversationSource | undefined>[] = [
  { value: undefined, label: "All" },
  { value: "chat", label: "Chats" },
  { value: "website", label: "Enquiries" },
];
const emptyTitles = { chat: "No chats yet", website: "No enquiries yet" };

function EmptyInbox({ source }: { source?: ConversationSource }): ReactNode {
  const { words } = useStudio();
  return (
    <Blank
      icon="inbox"
      title={source ? emptyTitles[source] : "No messages yet"}
      text={`Chats from your ${words.clients} and enquiries from your website arrive here.`}
      actions={[{ label: "Share your website", icon: "globe", onPress: () => goTo("Website") }]}
    />
  );
}

export function InboxScreen(): ReactNode {
  const [source, setSource] = useState<ConversationSource>();
  const threads = useConversationPages({ source, limit: 30 });
  return (
    <Page area="Every day" title="Inbox" narrow onRefresh={threads.refetch}>
      <Chips spoken="Show" options={filters} value={source} onChange={setSource} />
      <Loaded reading={threads}>
        {(items) => (
          <Card>
            {items.length === 0 && <EmptyInbox source={source} />}
            <RowList>
              {items.map((thread) => (
                <ConversationRow key={thread.id} thread={thread} />
              ))}
            </RowList>
            {threads.hasMore && <Button label="Show older" kind="secondary" onPress={threads.loadMore} />}
          </Card>
        )}
      </Loaded>
    </Page>
  );
}
