import { signInCode } from "@studiolo/contract/auth/routes";
import type { ReactNode } from "react";
import { z } from "zod";
import { Button } from "../components/Button";
import { SubmitButton } from "../components/forms/SubmitButton";
import { TextField } from "../components/forms/TextField";
import { useEntryForm } from "../components/forms/useEntryForm";
import { Column } from "../components/layout";
import { showToast } from "../components/overlays/overlayState";

const codeEntry = z.object({ code: signInCode });

interface CodeFormProps {
  submitLabel: string;
  onCode(code: string): Promise<unknown>;
  onResend?(): Promise<unknown>;
  /** False where the person must fetch the code first, and a keyboard would be in the way. */
  autoFocus?: boolean;
}

export function CodeForm({ submitLabel, onCode, onResend, autoFocus = true }: CodeFormProps): ReactNode {
  const form = useEntryForm({
    schema: codeEntry,
    defaults: { code: "" },
    onSubmit: ({ code }) => onCode(code),
  });

  async function resend(): Promise<void> {
    await onResend?.();
    showToast("A new code is on its way");
  }

  return (
    <Column>
      <TextField form={form} name="code" label="6-digit code" kind="code" autoFocus={autoFocus} submits />
      <SubmitButton form={form} label={submitLabel} />
      {onResend && <Button label="Send a new code" kind="secondary" onPress={resend} />}
    </Column>
  );
}
