import { newClosure } from "@studiolo/contract/closures/routes";
import type { DayRange } from "@studiolo/contract/time";
import { countText, dateText, rangeText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { SubmitButton } from "../components/forms/SubmitButton";
import { SwitchField } from "../components/forms/SwitchField";
import { TextField } from "../components/forms/TextField";
import { useEntryForm } from "../components/forms/useEntryForm";
import { Loaded } from "../components/Loaded";
import { showToast } from "../components/overlays/overlayState";
import { Sheet } from "../components/overlays/Sheet";
import { EffectRow } from "../schedule/EffectRow";
import { EffectSummary, SessionsEffect } from "../schedule/EffectSummary";
import { leaveAfterChange } from "../schedule/leaveAfterChange";
import { useCloseStudio, useClosurePreview } from "./api";
import { lengthText } from "./lengthText";

/** Shows what closing would do, and does it with one confirmation. */
export function ClosureSheet({ range, onClose }: { range: DayRange; onClose(): void }): ReactNode {
  const preview = useClosurePreview(range);
  const closeStudio = useCloseStudio();
  const form = useEntryForm({
    schema: newClosure,
    defaults: { ...range, extendPasses: true, note: "" },
    async onSubmit(closure) {
      const effect = await closeStudio(closure);
      onClose();
      showToast(`Closed ${rangeText(range)}`);
      leaveAfterChange(effect);
    },
  });
  const extendsPasses = useWatch({ control: form.control, name: "extendPasses" });

  return (
    <Sheet title="Close the studio" lead={rangeText(range)} isEdited={form.isEdited} onClose={onClose}>
      <Loaded reading={preview}>
        {(effect) => (
          <>
            <EffectSummary effect={effect} outcome="Each is told once, and nobody is charged.">
              <SessionsEffect sessions={effect.sessions} fate="to cancel" />
              {extendsPasses && (
                <EffectRow
                  icon="credit-card"
                  title={`${effect.passes.length > 0 ? countText(effect.passes.length, "pass", "passes") : "No passes"} to extend`}
                  items={effect.passes}
                  lineOf={({ clientName, name, days, expiresAt }) =>
                    `${clientName}, ${name}: ${countText(days, "day")} more, until ${dateText(expiresAt)}`
                  }
                />
              )}
            </EffectSummary>
            <SwitchField
              form={form}
              name="extendPasses"
              label="Extend passes"
              hint="By the closed days on which they are valid."
            />
            <TextField
              form={form}
              name="note"
              label="Reason"
              hint="Optional. It shows in the message and on the website."
            />
            <SubmitButton form={form} kind="danger" label={`Close for ${lengthText(range)}`} />
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
