import { coverPlan, type CoverPlan } from "@studiolo/contract/closures/routes";
import { rangeText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { SubmitButton } from "../components/forms/SubmitButton";
import { useEntryForm } from "../components/forms/useEntryForm";
import { ListRow } from "../components/ListRow";
import { Loaded } from "../components/Loaded";
import { showToast } from "../components/overlays/overlayState";
import { Sheet } from "../components/overlays/Sheet";
import { EffectSummary, SessionsEffect } from "../schedule/EffectSummary";
import { leaveAfterChange } from "../schedule/leaveAfterChange";
import { sessionCountText } from "../sessions/sessionWording";
import { useStudio } from "../store/hooks";
import { useArrangeCover, useCoverPreview } from "./api";

interface CoverSheetProps {
  plan: CoverPlan;
  undecided: number;
  onSaved(): void;
  onClose(): void;
}

/** Shows what a cover plan would do, and does it with one confirmation. */
export function CoverSheet({ plan, undecided, onSaved, onClose }: CoverSheetProps): ReactNode {
  const { words } = useStudio();
  const preview = useCoverPreview(plan);
  const arrangeCover = useArrangeCover();
  const form = useEntryForm({
    schema: coverPlan,
    defaults: plan,
    async onSubmit(confirmed) {
      const effect = await arrangeCover(confirmed);
      onSaved();
      showToast(plan.choices.length > 0 ? "Schedule changed" : "Time off saved");
      leaveAfterChange(effect);
    },
  });
  const covered = new Set(
    plan.choices.flatMap(({ sessionId, substituteId }) => (substituteId ? sessionId : [])),
  );

  return (
    <Sheet title="What changes" onClose={onClose}>
      <Loaded reading={preview}>
        {(effect) => (
          <>
            <EffectSummary effect={effect} outcome="They are told. What is cancelled is free.">
              {plan.absence && (
                <ListRow
                  icon="clock"
                  title={`Time off, ${rangeText(plan.absence)}`}
                  detail="Nothing new can be put in these days."
                />
              )}
              {covered.size > 0 && (
                <SessionsEffect
                  sessions={effect.sessions.filter(({ id }) => covered.has(id))}
                  icon="repeat"
                  fate="to hand over"
                  detail="The substitute takes the bookings and the pay."
                />
              )}
              {covered.size < plan.choices.length && (
                <SessionsEffect
                  sessions={effect.sessions.filter(({ id }) => !covered.has(id))}
                  fate="to cancel"
                />
              )}
              {undecided > 0 && (
                <ListRow
                  icon="alert-triangle"
                  title={`${sessionCountText(undecided, words)} not decided`}
                  detail="Today shows what still needs cover."
                />
              )}
            </EffectSummary>
            <SubmitButton
              form={form}
              label={plan.choices.length > 0 ? "Confirm and tell everyone" : "Save time off"}
            />
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
