import type { PassChoice } from "@studiolo/contract/passes/shapes";
import type { ReactNode } from "react";
import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { ListRow, RowList } from "../components/ListRow";
import { showToast } from "../components/overlays/overlayState";
import { usePayByPass } from "./api";
import { passChoiceText } from "./labels";

interface PassChoicesProps {
  bookingId: string;
  choices: PassChoice[];
  onUsed(): void;
}

export function PassChoices({ bookingId, choices, onUsed }: PassChoicesProps): ReactNode {
  const payByPass = usePayByPass();

  async function undo(): Promise<void> {
    await payByPass({ bookingId, passId: null, isUndo: true });
    showToast("The visit is back on the pass");
  }

  async function payWith(pass: PassChoice): Promise<void> {
    await payByPass({ bookingId, passId: pass.id });
    showToast(`Paid by pass: ${pass.name}`, { action: { label: "Undo", onPress: undo } });
    onUsed();
  }

  if (choices.length === 0) return null;
  return (
    <Card title="Or by pass">
      <RowList>
        {choices.map((pass) => (
          <ListRow
            key={pass.id}
            title={pass.name}
            detail={passChoiceText(pass)}
            action={
              <Button
                label="Use pass"
                spoken={`Use pass ${pass.name}`}
                kind="secondary"
                small
                onPress={() => payWith(pass)}
              />
            }
          />
        ))}
      </RowList>
    </Card>
  );
}
