import { groupBy } from "@studiolo/contract/groupBy";
import { clashReasonText } from "@studiolo/contract/schedule/clashes";
import { countText, dayText } from "@studiolo/contract/wording";
import { useState, type ReactNode } from "react";
import { refusalDetails, type Failure } from "../../api/failure";
import { Button } from "../../components/Button";
import { Column, Row } from "../../components/layout";
import { Sheet } from "../../components/overlays/Sheet";
import { StatusPill } from "../../components/StatusPill";
import { Text } from "../../components/Text";
import { sessionCountText } from "../../sessions/sessionWording";
import { useStudio } from "../../store/hooks";
import type { SessionForm } from "./useSessionForm";

/** Opens when a save was refused for some of its dates, and offers to save the others. */
export function ClashSheet({ form, verb }: { form: SessionForm; verb: "create" | "change" }): ReactNode {
  const { words, role } = useStudio();
  const [dismissed, setDismissed] = useState<Failure>();
  const refusal = refusalDetails(form.failure, "schedule_clash");
  if (!refusal?.remaining || form.failure === dismissed) return null;

  const close = (): void => setDismissed(form.failure);
  const { clashes, remaining } = refusal;
  const effect = `${role === "manager" ? verb : "ask for"} ${sessionCountText(remaining, words)}`;
  return (
    <Sheet
      title={countText(clashes.length, "date clashes", "dates clash")}
      lead="Nothing has been saved yet."
      onClose={close}
    >
      {[...groupBy(clashes, ({ reason }) => reason)].map(([reason, dates]) => (
        <Column key={reason} gap="tight">
          <Text>{clashReasonText(reason, words)}:</Text>
          <Row wrap>
            {dates.map(({ date }, index) => (
              <StatusPill key={index} label={dayText(date)} tone="caution" />
            ))}
          </Row>
        </Column>
      ))}
      <Column gap="tight">
        <Button
          label={`Skip ${clashes.length === 1 ? "it" : "them"} and ${effect}`}
          onPress={form.skipClashes}
        />
        <Button label="Keep editing" kind="secondary" onPress={close} />
      </Column>
    </Sheet>
  );
}
