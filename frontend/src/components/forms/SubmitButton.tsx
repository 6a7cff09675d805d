import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { Banner } from "../Banner";
import { Button, type ButtonProps } from "../Button";
import { Column } from "../layout";
import { useAskBeforeClosing } from "../overlays/askToDiscard";
import type { EntryForm } from "./useEntryForm";

interface SubmitButtonProps<Values extends FieldValues> extends Omit<ButtonProps, "onPress"> {
  form: EntryForm<Values>;
}

/** The form's button, under the reason why the last try failed. */
export function SubmitButton<Values extends FieldValues>({
  form,
  ...button
}: SubmitButtonProps<Values>): ReactNode {
  const { failure, submit, formState } = form;
  useAskBeforeClosing(form.isInDoubt);
  const retry = failure?.kind === "refused" ? undefined : { label: "Retry", onPress: submit };
  return (
    <Column gap="tight">
      {failure && <Banner tone="danger" text={failure.message} action={retry} />}
      <Button {...button} onPress={submit} isBusy={formState.isSubmitting} />
    </Column>
  );
}
