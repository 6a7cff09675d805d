import { newClient } from "@studiolo/contract/clients/routes";
import { useState, type ReactNode } from "react";
import { Avatar } from "../components/Avatar";
import { Button } from "../components/Button";
import { SubmitButton } from "../components/forms/SubmitButton";
import { TextField } from "../components/forms/TextField";
import { useEntryForm } from "../components/forms/useEntryForm";
import { Column } from "../components/layout";
import { ListRow, RowList } from "../components/ListRow";
import { Loaded } from "../components/Loaded";
import { useAskBeforeClosing } from "../components/overlays/askToDiscard";
import { SearchBox } from "../components/SearchBox";
import { Text } from "../components/Text";
import { useSettled } from "../components/useSettled";
import { useStudio } from "../store/hooks";
import { useClientPages, useCreateClient } from "./api";
import { cardFromQuery } from "./cardFromQuery";
import { phoneText } from "./phoneText";

export interface PickedCard {
  id: string;
  name: string;
}

interface ClientPickerProps {
  onPick(card: PickedCard): unknown;
  hiddenIds?: string[];
  /** Without the offer to make a new card. */
  existingOnly?: boolean;
}

interface NewCardFormProps extends Pick<ClientPickerProps, "onPick"> {
  query: string;
  onBack(): void;
}

const shownCards = 6;
const fetchedCards = 20;

function NewCardForm({ query, onPick, onBack }: NewCardFormProps): ReactNode {
  const { words } = useStudio();
  const createClient = useCreateClient();
  // Kept, so that trying again after a refused booking makes no second card.
  const [made, setMade] = useState<{ values: string; card: PickedCard }>();
  const form = useEntryForm({
    schema: newClient,
    defaults: cardFromQuery(query),
    async onSubmit(entered) {
      const values = JSON.stringify(entered);
      const card = made?.values === values ? made.card : await createClient(entered);
      setMade({ values, card });
      await onPick(card);
    },
  });
  useAskBeforeClosing(form.isEdited || query !== "");
  return (
    <Column>
      <TextField form={form} name="name" label="Name" kind="name" autoFocus />
      <TextField form={form} name="phone" label="Phone" kind="phone" optional />
      <SubmitButton form={form} label={`Add ${words.client}`} />
      <Button label="Back to the search" kind="quiet" onPress={onBack} />
    </Column>
  );
}

/** Finds a card by name or phone, or makes it in place. */
export function ClientPicker({ onPick, hiddenIds = [], existingOnly }: ClientPickerProps): ReactNode {
  const { words, role } = useStudio();
  const [query, setQuery] = useState("");
  const [isAdding, setIsAdding] = useState(false);
  const search = useClientPages({ query: useSettled(query), limit: fetchedCards }, { keepPrevious: true });
  const offered = search.data?.filter(({ id }) => !hiddenIds.includes(id)).slice(0, shownCards);

  if (isAdding) return <NewCardForm query={query} onPick={onPick} onBack={() => setIsAdding(false)} />;
  return (
    <Column>
      <SearchBox label="Name or phone" value={query} onChange={setQuery} />
      {role === "trainer" && (
        <Text kind="detail">
          Type the full name or phone to find someone who has not booked with you yet.
        </Text>
      )}
      <Loaded reading={{ ...search, data: offered }}>
        {(cards) => (
          <RowList>
            {cards.map(({ id, name, phone, email }) => (
              <ListRow
                key={id}
                title={name}
                detail={phone ? phoneText(phone) : (email ?? undefined)}
                leading={<Avatar name={name} size={36} />}
                onPress={() => onPick({ id, name })}
              />
            ))}
            {cards.length === 0 && query !== "" && (
              <Text ink="second">{search.data?.length ? "Nobody else found." : "Nobody found."}</Text>
            )}
          </RowList>
        )}
      </Loaded>
      {!existingOnly && (
        <Button
          label={`New ${words.client}`}
          icon="user-plus"
          kind="secondary"
          onPress={() => setIsAdding(true)}
        />
      )}
    </Column>
  );
}
