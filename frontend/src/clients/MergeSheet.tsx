import type { CardDetails } from "@studiolo/contract/clients/card";
import { useState, type ReactNode } from "react";
import { useClientCard } from "../cards/api";
import { ClientPicker } from "../cards/ClientPicker";
import { phoneText } from "../cards/phoneText";
import { Banner } from "../components/Banner";
import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { Fact } from "../components/Fact";
import { Column } from "../components/layout";
import { Loaded } from "../components/Loaded";
import { showToast } from "../components/overlays/overlayState";
import { Sheet } from "../components/overlays/Sheet";
import { useStudio } from "../store/hooks";
import { useMergeClients } from "./api";

interface MergeSheetProps {
  card: CardDetails;
  onClose(): void;
}

function MergePreview({ card, duplicateId, onClose }: MergeSheetProps & { duplicateId: string }): ReactNode {
  const { money } = useStudio();
  const reading = useClientCard({ clientId: duplicateId });
  const mergeClients = useMergeClients();

  async function merge(): Promise<void> {
    await mergeClients({ clientId: card.id, duplicateId });
    onClose();
    showToast("Cards merged");
  }

  return (
    <Loaded reading={reading}>
      {(duplicate) => (
        <>
          <Card title="The duplicate">
            <Fact label="Name" value={duplicate.name} />
            {duplicate.phone !== null && <Fact label="Phone" value={phoneText(duplicate.phone)} />}
            {duplicate.email !== null && <Fact label="E-mail" value={duplicate.email} />}
            <Fact label="Bookings" value={String(duplicate.bookingCount)} />
            <Fact
              label="Passes"
              value={String(duplicate.passes.filter(({ clientId }) => clientId === duplicateId).length)}
            />
            <Fact label="Debt" value={money(duplicate.debt)} />
          </Card>
          <Banner
            tone="caution"
            text={`All of it moves to ${card.name}, and the duplicate is deleted. A booking that would be doubled is cancelled. This cannot be undone.`}
          />
          <Button label="Merge the two cards" onPress={merge} />
        </>
      )}
    </Loaded>
  );
}

export function MergeSheet({ card, onClose }: MergeSheetProps): ReactNode {
  const [duplicateId, setDuplicateId] = useState<string>();
  return (
    <Sheet title="Merge a duplicate" lead={`The card of ${card.name} stays.`} onClose={onClose}>
      {duplicateId ? (
        <Column>
          <MergePreview card={card} duplicateId={duplicateId} onClose={onClose} />
          <Button label="Choose another card" kind="quiet" onPress={() => setDuplicateId(undefined)} />
        </Column>
      ) : (
        <ClientPicker hiddenIds={[card.id]} existingOnly onPick={({ id }) => setDuplicateId(id)} />
      )}
    </Sheet>
  );
}
