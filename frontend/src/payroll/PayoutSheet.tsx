import type { Month } from "@studiolo/contract/payroll/months";
import { newPayout, type MonthPay } from "@studiolo/contract/payroll/shapes";
import { monthText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { Fact } from "../components/Fact";
import { MoneyField } from "../components/forms/NumberField";
import { SubmitButton } from "../components/forms/SubmitButton";
import { useEntryForm } from "../components/forms/useEntryForm";
import { showToast } from "../components/overlays/overlayState";
import { Sheet } from "../components/overlays/Sheet";
import { useStudio } from "../store/hooks";
import { useAddPayout, useUndoPayout } from "./api";

interface PayoutSheetProps {
  pay: MonthPay;
  month: Month;
  onClose(): void;
}

export function PayoutSheet({ pay, month, onClose }: PayoutSheetProps): ReactNode {
  const { money } = useStudio();
  const addPayout = useAddPayout();
  const undoPayout = useUndoPayout();
  const form = useEntryForm({
    schema: newPayout,
    defaults: { staffId: pay.staffId, month, amount: pay.balance },
    async onSubmit(values) {
      const { id: payoutId } = await addPayout(values);
      const undo = { label: "Undo", onPress: () => undoPayout({ payoutId }) };
      showToast(`Payout of ${money(values.amount)} recorded`, { action: undo });
      onClose();
    },
  });
  const amount = form.watch("amount");

  return (
    <Sheet
      title="Add payout"
      lead={`${pay.name}, ${monthText(month)}`}
      onClose={onClose}
      isEdited={form.isEdited}
    >
      <Fact label="Balance" value={money(pay.balance)} />
      <MoneyField
        form={form}
        name="amount"
        label="Amount"
        hint="This records what you paid. Studiolo sends no money."
      />
      <SubmitButton form={form} label={amount > 0 ? `Record ${money(amount)} as paid` : "Record as paid"} />
    </Sheet>
  );
}
