import type { PassDetail } from "@studiolo/contract/passes/shapes";
import { addDays } from "@studiolo/contract/time";
import { dateText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { Banner } from "../components/Banner";
import { SubmitButton } from "../components/forms/SubmitButton";
import type { EntryForm } from "../components/forms/useEntryForm";
import { Sheet } from "../components/overlays/Sheet";

export interface PassSheetProps {
  pass: PassDetail;
  onClose(): void;
}

export const reasonHint = "The holder sees this in the pass's history.";

export function expiryChangeText({ expiresAt }: PassDetail, days: number): string {
  if (days === 0) return `The expiry stays ${dateText(expiresAt)}.`;
  return `The expiry moves from ${dateText(expiresAt)} to ${dateText(addDays(expiresAt, days))}.`;
}

interface PassChangeSheetProps<Values extends FieldValues> extends PassSheetProps {
  form: EntryForm<Values>;
  title: string;
  /** What saving will do, once the fields make sense. Until then the button repeats the title. */
  effect: { text: string; buttonLabel: string } | false | undefined;
  children: ReactNode;
}

/** A form that changes a pass, and shows the outcome before it is saved. */
export function PassChangeSheet<Values extends FieldValues>({
  pass,
  form,
  title,
  effect,
  children,
  onClose,
}: PassChangeSheetProps<Values>): ReactNode {
  return (
    <Sheet
      title={title}
      lead={`${pass.clientName} · ${pass.name}`}
      isEdited={form.isEdited}
      onClose={onClose}
    >
      {children}
      {effect && <Banner text={effect.text} />}
      <SubmitButton form={form} label={effect ? effect.buttonLabel : title} />
    </Sheet>
  );
}
