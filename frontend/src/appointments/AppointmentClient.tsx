import { useState, type ReactNode } from "react";
import { useClientCard } from "../cards/api";
import { ClientPicker, type PickedCard } from "../cards/ClientPicker";
import { Card } from "../components/Card";
import type { EntryForm } from "../components/forms/useEntryForm";
import { Row } from "../components/layout";
import { Loaded } from "../components/Loaded";
import { PersonCell } from "../staff/PersonCell";
import { useStudio } from "../store/hooks";
import type { AppointmentValues } from "./useAppointmentForm";

function ChosenCard({ name }: { name: string }): ReactNode {
  return (
    <Row gap="snug">
      <PersonCell name={name} />
    </Row>
  );
}

export function AppointmentClient({ form }: { form: EntryForm<AppointmentValues> }): ReactNode {
  const { words } = useStudio();
  const clientId = form.watch("clientId");
  // A trainer may pick a walk-in whose card they cannot open, so a picked name is kept rather than fetched.
  const [picked, setPicked] = useState<PickedCard>();
  const givenCard = useClientCard(clientId && !picked ? { clientId } : null);

  function pick(card?: PickedCard): void {
    setPicked(card);
    form.setValue("clientId", card?.id ?? "", { shouldDirty: true });
  }

  if (!clientId) {
    return (
      <Card title={words.Client}>
        <ClientPicker onPick={pick} />
      </Card>
    );
  }
  const change = { label: "Change", spoken: `Change ${words.client}`, onPress: () => pick() };
  return (
    <Card title={words.Client} link={change}>
      {picked ? (
        <ChosenCard name={picked.name} />
      ) : (
        <Loaded reading={givenCard}>{({ name }) => <ChosenCard name={name} />}</Loaded>
      )}
    </Card>
  );
}
