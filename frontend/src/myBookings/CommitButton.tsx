import type { ReactNode } from "react";
import { z } from "zod";
import type { ButtonProps } from "../components/Button";
import { SubmitButton } from "../components/forms/SubmitButton";
import { useEntryForm } from "../components/forms/useEntryForm";

const noFields = z.object({});

/** The main button of a sheet that has no fields. As in a form, a failure stays above it and offers Retry. */
export function CommitButton({ onPress, ...button }: ButtonProps): ReactNode {
  const form = useEntryForm({ schema: noFields, defaults: {}, onSubmit: async () => onPress() });
  return <SubmitButton {...button} form={form} />;
}
