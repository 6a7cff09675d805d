import type { NamedCard } from "@studiolo/contract/families/routes";
import { useState, type ReactNode } from "react";
import { useUnlinkClient } from "../cards/api";
import { ClientPicker } from "../cards/ClientPicker";
import { Avatar } from "../components/Avatar";
import { Card } from "../components/Card";
import { Fact } from "../components/Fact";
import { IconButton } from "../components/IconButton";
import { ListRow, RowList } from "../components/ListRow";
import { Loaded } from "../components/Loaded";
import { askFirst, showToast } from "../components/overlays/overlayState";
import { Sheet } from "../components/overlays/Sheet";
import { Text } from "../components/Text";
import { goTo } from "../navigation/goTo";
import { useStudio } from "../store/hooks";
import { useAddRelative, useCardFamily } from "./api";
import { nextHolderWarning, unlinkedText } from "./unlinkWording";

function RelativeRow({ id, name, due }: NamedCard & { due: number }): ReactNode {
  const { money } = useStudio();
  const unlinkClient = useUnlinkClient();

  async function remove(): Promise<void> {
    const isSure = await askFirst({
      title: `Take ${name} out of the family?`,
      text: `The card stays, with its history. The family's account no longer opens it, and shared passes no longer cover it. ${nextHolderWarning}`,
      confirmLabel: "Take out",
      isDestructive: true,
    });
    if (!isSure) return;
    const card = await unlinkClient({ clientId: id });
    if (card.isLinked) showToast(unlinkedText(card));
  }

  return (
    <ListRow
      title={name}
      detail={due > 0 ? `${money(due)} due` : undefined}
      leading={<Avatar name={name} />}
      action={
        <IconButton icon="user-minus" spoken={`Take ${name} out of the family`} bare onPress={remove} />
      }
      onPress={() => goTo("ClientCard", { clientId: id })}
    />
  );
}

/** The other cards of a card's family. Only managers see it. */
export function FamilySection({ clientId }: { clientId: string }): ReactNode {
  const { role, money } = useStudio();
  const family = useCardFamily(role === "manager" ? { clientId } : null);
  const addRelative = useAddRelative();
  const [isAdding, setIsAdding] = useState(false);
  const addLink = { label: "Add", spoken: "Add to the family", onPress: () => setIsAdding(true) };

  async function add({ id, name }: NamedCard): Promise<void> {
    await addRelative({ clientId, relativeId: id });
    setIsAdding(false);
    showToast(`${name} is now in the family`);
  }

  if (role !== "manager") return null;
  return (
    <Card title="Family" link={family.data?.tie ? addLink : undefined} testID="family-section">
      <Loaded reading={family}>
        {({ items, due, tie }) => {
          const relatives = items.filter((member) => member.id !== clientId);
          if (!tie)
            return (
              <Text ink="second">
                A family shares one sign-in. To start one, add an e-mail or send an invitation.
              </Text>
            );
          if (relatives.length === 0)
            return (
              <Text ink="second">Add a child or sibling to book from one account and share passes.</Text>
            );
          return (
            <>
              <RowList>
                {relatives.map((relative) => (
                  <RelativeRow key={relative.id} {...relative} />
                ))}
              </RowList>
              {due > 0 && <Fact label="Due for the whole family" value={money(due)} ink="danger" />}
              {tie === "email" && (
                <Text kind="detail">
                  They share an e-mail. Shared passes cover them once it has signed in.
                </Text>
              )}
            </>
          );
        }}
      </Loaded>
      {isAdding && (
        <Sheet
          title="Add to the family"
          lead="The family's account will see this person's bookings, passes and dues."
          onClose={() => setIsAdding(false)}
        >
          <ClientPicker onPick={add} hiddenIds={family.data?.items.map((member) => member.id)} />
        </Sheet>
      )}
    </Card>
  );
}
