import { reason } from "@studiolo/contract/money/shapes";
import type { ReactNode } from "react";
import { z } from "zod";
import { SubmitButton } from "../components/forms/SubmitButton";
import { TextField } from "../components/forms/TextField";
import { useEntryForm } from "../components/forms/useEntryForm";
import { showToast } from "../components/overlays/overlayState";
import { Sheet } from "../components/overlays/Sheet";
import { Text } from "../components/Text";

interface ReasonSheetProps {
  title: string;
  /** What will happen. */
  text: string;
  buttonLabel: string;
  doneText: string;
  onConfirm(reason: string): Promise<unknown>;
  onClose(): void;
}

const reasonForm = z.object({ reason });

/** Asks why before a correction to the books. */
export function ReasonSheet({
  title,
  text,
  buttonLabel,
  doneText,
  onConfirm,
  onClose,
}: ReasonSheetProps): ReactNode {
  const form = useEntryForm({
    schema: reasonForm,
    defaults: { reason: "" },
    async onSubmit(values) {
      await onConfirm(values.reason);
      showToast(doneText);
      onClose();
    },
  });
  return (
    <Sheet title={title} isEdited={form.isEdited} onClose={onClose}>
      <Text ink="second">{text}</Text>
      <TextField form={form} name="reason" label="Reason" />
      <SubmitButton form={form} label={buttonLabel} />
    </Sheet>
  );
}
