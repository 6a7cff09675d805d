import type { PassChoice } from "@studiolo/contract/passes/shapes";
import { visitsLeftText } from "@studiolo/contract/passes/wording";
import { dateText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { ListRow, RowList } from "../components/ListRow";
import { showToast } from "../components/overlays/overlayState";
import { usePayByPass } from "./api";

interface PassChoicesProps {
  bookingId: string;
  choices: PassChoice[];
  onUsed(): void;
}

export function PassChoices({ bookingId, choices, onUsed }: PassChoicesProps): ReactNode {
  const payByPass = usePayByPass();

  async function payWith(pass: PassChoice): Promise<void> {
    await payByPass({ bookingId, passId: pass.id });
    const undo = { label: "Undo", onPress: () => payByPass({ bookingId, passId: null }) };
    showToast(`Paid by pass: ${pass.name}`, { action: undo });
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
            detail={`${visitsLeftText(pass)} · until ${dateText(pass.expiresAt)}`}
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
