import { hasEnded } from "@studiolo/contract/schedule/hasEnded";
import { sessionUpdate, type Scope, type Session } from "@studiolo/contract/schedule/shapes";
import { momentText } from "@studiolo/contract/wording";
import { useState, type ReactNode } from "react";
import { SubmitButton } from "../components/forms/SubmitButton";
import { useEntryForm } from "../components/forms/useEntryForm";
import { Loaded } from "../components/Loaded";
import { showToast } from "../components/overlays/overlayState";
import { Sheet } from "../components/overlays/Sheet";
import { goTo } from "../navigation/goTo";
import { sessionCountText } from "../sessions/sessionWording";
import { useNow, useStudio } from "../store/hooks";
import { announceRequest } from "./announceRequest";
import { useCancellationPreview, useUpdateSessions } from "./api";
import { EffectSummary, SessionsEffect } from "./EffectSummary";
import { NoteField } from "./NoteField";
import { ScopeChoice } from "./ScopeChoice";

const noteOnly = sessionUpdate.pick({ note: true });

interface CancelSessionSheetProps {
  session: Session & { serviceName: string };
  onClose(): void;
}

export function CancelSessionSheet({ session, onClose }: CancelSessionSheetProps): ReactNode {
  const { studio, words, role } = useStudio();
  const [scope, setScope] = useState<Scope>("one");
  const isOver = hasEnded(session, useNow()) && scope === "one";
  const preview = useCancellationPreview(
    { sessionId: session.id, scope },
    { keepPrevious: true, watchRefetch: true },
  );
  const updateSessions = useUpdateSessions();
  const form = useEntryForm({
    schema: noteOnly,
    defaults: { note: "" },
    async onSubmit({ note }) {
      const answer = await updateSessions({ sessionId: session.id, scope, status: "cancelled", note });
      onClose();
      if ("request" in answer) return announceRequest();
      showToast(`${sessionCountText(answer.items.length, words)} cancelled`);
      if (answer.callList.length > 0) goTo("CallList");
    },
  });

  const verb = role === "manager" ? "Cancel" : "Ask to cancel";
  return (
    <Sheet
      title={`Cancel ${words.session}`}
      lead={`${session.serviceName}, ${momentText(session.start, studio.timeZone)}`}
      isEdited={form.isEdited}
      onClose={onClose}
    >
      {session.seriesId && <ScopeChoice value={scope} onChange={setScope} />}
      <Loaded reading={preview}>
        {(effect) => (
          <>
            <EffectSummary
              effect={effect}
              outcome={
                isOver
                  ? "Their marks are undone and their visits returned."
                  : "They are told, and nobody is charged."
              }
            >
              <SessionsEffect sessions={effect.sessions} fate="to cancel" />
            </EffectSummary>
            {(role === "trainer" || (effect.people.length > 0 && !isOver)) && (
              <NoteField form={form} name="note" />
            )}
            <SubmitButton
              form={form}
              kind="danger"
              label={`${verb} ${sessionCountText(effect.sessions.length, words)}`}
              disabled={preview.isFetching}
            />
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
