import { cardsToOffer } from "@studiolo/contract/families/cardsToOffer";
import type { FamilyMember, NamedCard } from "@studiolo/contract/families/routes";
import type { Field } from "@studiolo/contract/vocabulary";
import { Fragment, useState, type ReactNode } from "react";
import { Button } from "../components/Button";
import { Chip } from "../components/Chip";
import { FieldFrame } from "../components/forms/FieldFrame";
import { Row } from "../components/layout";
import { Loaded } from "../components/Loaded";
import { useAskBeforeClosing } from "../components/overlays/askToDiscard";
import { useMe, useStudio } from "../store/hooks";
import { useFamily } from "./api";
import { ChildNameForm, useChildNameForm } from "./ChildNameForm";
import { IsThisYou } from "./IsThisYou";

export interface Attendee {
  /** Missing for a holder whose own card their first booking will make. */
  id?: string;
  name: string;
  isOwn: boolean;
}

function withHolder(members: FamilyMember[], holderName: string): Attendee[] {
  const cards = cardsToOffer(members);
  return members.some((member) => member.isOwn) ? cards : [...cards, { name: holderName, isOwn: true }];
}

/** A parent gets a card of their own by writing to a school, but books there for a child. */
function likeliest(people: Attendee[], field: Field): Attendee | undefined {
  const child = people.find((person) => !person.isOwn);
  return field === "education" && child ? child : people[0];
}

function NewChild({ onDone }: { onDone(child?: NamedCard): unknown }): ReactNode {
  const form = useChildNameForm(onDone);
  useAskBeforeClosing(form.isEdited);
  return (
    <>
      <ChildNameForm form={form} label="Add child" />
      <Button label="Not now" kind="quiet" onPress={() => onDone()} />
    </>
  );
}

/** Asks whom in the family a booking is for, and then shows `children` for that person. */
export function WhoIsItFor({ children }: { children(attendee: Attendee): ReactNode }): ReactNode {
  const me = useMe();
  const { studio } = useStudio();
  const family = useFamily({});
  const [chosenKey, setChosenKey] = useState<string>();
  const [isAdding, setIsAdding] = useState(false);
  const keyOf = (person: Attendee): string | undefined => (person.isOwn ? me.id : person.id);

  async function finishAdding(child?: NamedCard): Promise<void> {
    if (child) {
      await family.refetch();
      setChosenKey(child.id);
    }
    setIsAdding(false);
  }

  if (isAdding) return <NewChild onDone={finishAdding} />;
  return (
    <Loaded reading={family}>
      {({ items }) => {
        const unsure = items.find((member) => member.isUnsure);
        if (unsure) return <IsThisYou card={unsure} />;
        const people = withHolder(items, me.name);
        const chosen = chosenKey
          ? people.find((person) => keyOf(person) === chosenKey)
          : likeliest(people, studio.field);
        return (
          <>
            <FieldFrame label="Who is it for?">
              <Row wrap role="radiogroup" aria-label="Who is it for?">
                {people.map((person) => (
                  <Chip
                    key={keyOf(person)}
                    label={person.isOwn ? "Me" : person.name}
                    isChosen={person === chosen}
                    onPress={() => setChosenKey(keyOf(person))}
                  />
                ))}
                <Button
                  label="Add a child"
                  icon="plus"
                  kind="quiet"
                  small
                  onPress={() => setIsAdding(true)}
                />
              </Row>
            </FieldFrame>
            {chosen && <Fragment key={keyOf(chosen)}>{children(chosen)}</Fragment>}
          </>
        );
      }}
    </Loaded>
  );
}
