import { refundRequest, type RefundRequest } from "@studiolo/contract/money/routes";
import { deskMethods } from "@studiolo/contract/money/shapes";
import { passRefund } from "@studiolo/contract/passes/routes";
import type { ReactNode } from "react";
import { z } from "zod";
import { ChoiceField } from "../components/forms/ChoiceField";
import { MoneyField } from "../components/forms/NumberField";
import { SubmitButton } from "../components/forms/SubmitButton";
import { TextField } from "../components/forms/TextField";
import { useEntryForm } from "../components/forms/useEntryForm";
import { showToast } from "../components/overlays/overlayState";
import { Sheet } from "../components/overlays/Sheet";
import { useStudio } from "../store/hooks";
import { deskMethodOptions } from "./labels";

const methodChoice = { method: z.enum(["asPaid", ...deskMethods]) };
const methodOptions = [{ value: "asPaid", label: "As paid" }, ...deskMethodOptions];

interface RefundSheetProps {
  title: string;
  lead?: string;
  suggested: number;
  /** The button's label at an amount of zero. Without it, zero is refused. */
  zeroLabel?: string;
  suggestedReason?: string;
  reasonHint?: string;
  mayBeOnline?: boolean;
  children?: ReactNode;
  onRefund(request: RefundRequest): Promise<unknown>;
  onClose(): void;
}

export function RefundSheet({
  suggested,
  zeroLabel,
  suggestedReason = "",
  reasonHint,
  mayBeOnline,
  children,
  onRefund,
  ...sheet
}: RefundSheetProps): ReactNode {
  const { money } = useStudio();
  const form = useEntryForm({
    schema: (zeroLabel ? passRefund : refundRequest).extend(methodChoice),
    defaults: { amount: suggested, method: "asPaid", reason: suggestedReason },
    async onSubmit({ method, ...request }) {
      await onRefund({ ...request, method: method === "asPaid" ? undefined : method });
      showToast(request.amount > 0 ? `Refunded ${money(request.amount)}` : "Ended with no refund");
      sheet.onClose();
    },
  });
  const amount = form.watch("amount");
  return (
    <Sheet {...sheet} isEdited={form.isEdited}>
      {children}
      <MoneyField form={form} name="amount" label="Amount to give back" />
      <ChoiceField
        form={form}
        name="method"
        label="Given back by"
        options={methodOptions}
        hint={mayBeOnline ? "This only records it. Return online payments through your provider." : undefined}
      />
      <TextField form={form} name="reason" label="Reason" hint={reasonHint} />
      <SubmitButton form={form} label={amount > 0 ? `Refund ${money(amount)}` : (zeroLabel ?? "Refund")} />
    </Sheet>
  );
}
