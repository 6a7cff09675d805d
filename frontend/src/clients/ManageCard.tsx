import type { CardDetails } from "@studiolo/contract/clients/card";
import type { CardInvitation } from "@studiolo/contract/clients/routes";
import { momentText } from "@studiolo/contract/wording";
import { useState, type ReactNode } from "react";
import { useUnlinkClient } from "../cards/api";
import { Card } from "../components/Card";
import { ListRow, RowList } from "../components/ListRow";
import { askFirst, showToast } from "../components/overlays/overlayState";
import { Sheet } from "../components/overlays/Sheet";
import { ShareLink } from "../components/ShareLink";
import { Text } from "../components/Text";
import { nextHolderWarning, unlinkedText } from "../families/unlinkWording";
import { goTo } from "../navigation/goTo";
import { useStudio } from "../store/hooks";
import { useInviteClient, useUpdateClient } from "./api";
import { MergeSheet } from "./MergeSheet";

/** What only a manager does with a card. */
export function ManageCard({ card }: { card: CardDetails }): ReactNode {
  const { studio } = useStudio();
  const inviteClient = useInviteClient();
  const unlinkClient = useUnlinkClient();
  const updateClient = useUpdateClient();
  const [invitation, setInvitation] = useState<CardInvitation>();
  const [isMerging, setIsMerging] = useState(false);
  const { id: clientId, name, isLinked, archived } = card;

  async function invite(): Promise<void> {
    setInvitation(await inviteClient({ clientId }));
  }

  async function unlink(): Promise<void> {
    const effect = "The account that holds it no longer sees its bookings and passes. They stay on the card.";
    const isSure = await askFirst({
      title: `Unlink the card of ${name}?`,
      text: card.email ? `${effect} ${nextHolderWarning}` : effect,
      confirmLabel: "Unlink card",
      isDestructive: true,
    });
    if (!isSure) return;
    showToast(unlinkedText(await unlinkClient({ clientId })));
  }

  async function archive(): Promise<void> {
    const isSure = await askFirst({
      title: `Archive ${name}?`,
      text: "The card leaves the list and can no longer be booked. Its present bookings, passes and debt stay.",
      confirmLabel: "Archive card",
      isDestructive: true,
    });
    if (!isSure) return;
    await updateClient({ clientId, archived: true });
    showToast("Card archived");
  }

  return (
    <Card title="Manage">
      <RowList>
        {!isLinked && !archived && (
          <ListRow icon="smartphone" title="Invite to the app" detail="By link or QR code" onPress={invite} />
        )}
        <ListRow icon="list" title="Change log" onPress={() => goTo("ChangeLog", { clientId })} />
        <ListRow icon="git-merge" title="Merge a duplicate" onPress={() => setIsMerging(true)} />
        {isLinked && <ListRow icon="user-x" title="Unlink from the account" onPress={unlink} />}
        {!archived && <ListRow icon="archive" title="Archive" onPress={archive} />}
      </RowList>
      {isMerging && <MergeSheet card={card} onClose={() => setIsMerging(false)} />}
      {invitation && (
        <Sheet title="Invite to the app" lead={name} onClose={() => setInvitation(undefined)}>
          <ShareLink url={invitation.url} />
          <Text kind="detail" align="center">
            Whoever accepts it gets this card with its passes. It works once, until{" "}
            {momentText(invitation.expiresAt, studio.timeZone)}.
          </Text>
        </Sheet>
      )}
    </Card>
  );
}
