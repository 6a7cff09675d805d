import type { Conversation } from "@studiolo/contract/inbox/routes";
import type { ReactNode } from "react";
import { CallButton } from "../cards/CallButton";
import { Button } from "../components/Button";
import { IconButton } from "../components/IconButton";
import { Row } from "../components/layout";
import { askFirst, showToast } from "../components/overlays/overlayState";
import { goBack, goTo } from "../navigation/goTo";
import { useStudio } from "../store/hooks";
import { useMakeClientOfEnquiry, useRemoveEnquiry } from "./api";

export function ThreadActions({ thread }: { thread: Conversation }): ReactNode {
  const { words } = useStudio();
  const makeClientOfEnquiry = useMakeClientOfEnquiry();
  const removeEnquiry = useRemoveEnquiry();
  const { id: conversationId, clientId, name } = thread;

  async function makeClient(): Promise<void> {
    await makeClientOfEnquiry({ conversationId });
    showToast(`${name} is among your ${words.clients}`);
  }

  async function remove(): Promise<void> {
    const isSure = await askFirst({
      title: "Delete this enquiry?",
      text: "Its messages are deleted for good.",
      confirmLabel: "Delete enquiry",
      isDestructive: true,
    });
    if (!isSure) return;
    await removeEnquiry({ conversationId });
    showToast("Enquiry deleted");
    goBack();
  }

  return (
    <Row wrap>
      {clientId ? (
        <Button
          label={`${words.Client} card`}
          icon="user"
          kind="secondary"
          small
          onPress={() => goTo("ClientCard", { clientId })}
        />
      ) : (
        <Button
          label={`Add as ${words.client}`}
          icon="user-plus"
          kind="secondary"
          small
          onPress={makeClient}
        />
      )}
      <CallButton name={name} phone={thread.phone} worded />
      {thread.source === "website" && (
        <IconButton icon="trash-2" spoken="Delete enquiry" ink="danger" onPress={remove} />
      )}
    </Row>
  );
}
