import type { RegisterRow } from "@studiolo/contract/attendance/register";
import type { ReactNode } from "react";
import { Blank } from "../components/Blank";
import { ListRow, RowList } from "../components/ListRow";
import { Loaded } from "../components/Loaded";
import { showToast } from "../components/overlays/overlayState";
import { Sheet } from "../components/overlays/Sheet";
import { StatusPill } from "../components/StatusPill";
import { usePassChoices, usePayByPass } from "../money/api";
import { passChoiceText } from "../money/labels";
import { useStudio } from "../store/hooks";

export function ChoosePassSheet({ row, onClose }: { row: RegisterRow; onClose(): void }): ReactNode {
  const { money } = useStudio();
  const choices = usePassChoices({ bookingId: row.id });
  const payByPass = usePayByPass();
  const { cover } = row.bill;
  const inUse = cover?.used ? cover : null;
  const withoutPass = inUse ? "The visit is back on the pass" : "This visit will use no pass";

  async function choose(passId: string | null): Promise<void> {
    await payByPass({ bookingId: row.id, passId });
    onClose();
    showToast(passId ? "The visit was taken from the pass" : withoutPass);
  }

  return (
    <Sheet title="Pay this visit by pass" lead={row.name} onClose={onClose}>
      <Loaded reading={choices}>
        {({ items }) => (
          <RowList>
            {inUse && (
              <ListRow
                icon="credit-card"
                title={inUse.name}
                trailing={<StatusPill label="In use" tone="good" />}
              />
            )}
            {items
              .filter(({ id }) => id !== inUse?.passId)
              .map((pass) => (
                <ListRow
                  key={pass.id}
                  icon="credit-card"
                  title={pass.name}
                  detail={passChoiceText(pass)}
                  onPress={() => choose(pass.id)}
                />
              ))}
            {cover && (
              <ListRow
                icon="slash"
                title="No pass"
                detail={`The visit costs ${money(row.price)}`}
                onPress={() => choose(null)}
              />
            )}
            {!cover && items.length === 0 && <Blank icon="credit-card" title="No pass covers this visit" />}
          </RowList>
        )}
      </Loaded>
    </Sheet>
  );
}
