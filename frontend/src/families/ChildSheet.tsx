import type { NamedCard } from "@studiolo/contract/families/routes";
import type { ReactNode } from "react";
import { Button } from "../components/Button";
import { Sheet } from "../components/overlays/Sheet";
import { useUpdateFamilyMember } from "./api";
import { ChildNameForm, useChildNameForm } from "./ChildNameForm";

interface ChildSheetProps {
  /** Missing for a new child. */
  child?: NamedCard;
  /** Lets a holder with no card of their own take back a wrong answer to "Is this you?". */
  mayBeHolder?: boolean;
  onClose(): void;
}

export function ChildSheet({ child, mayBeHolder, onClose }: ChildSheetProps): ReactNode {
  const form = useChildNameForm(onClose, child);
  const updateMember = useUpdateFamilyMember();
  return (
    <Sheet title={child?.name ?? "Add a child"} isEdited={form.isEdited} onClose={onClose}>
      <ChildNameForm form={form} label={child ? "Save name" : "Add child"} />
      {child && mayBeHolder && (
        <Button
          label="This is me, not a child"
          kind="quiet"
          onPress={() => updateMember({ clientId: child.id, relation: "own" }).then(onClose)}
        />
      )}
    </Sheet>
  );
}
