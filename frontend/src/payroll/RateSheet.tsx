import { newRate, type PayStatement } from "@studiolo/contract/payroll/shapes";
import { monthOf } from "@studiolo/contract/time";
import type { ReactNode } from "react";
import { ChoiceField } from "../components/forms/ChoiceField";
import { DateField } from "../components/forms/DateField";
import { MoneyField, NumberField } from "../components/forms/NumberField";
import { SubmitButton } from "../components/forms/SubmitButton";
import { useEntryForm } from "../components/forms/useEntryForm";
import { showToast } from "../components/overlays/overlayState";
import { Sheet } from "../components/overlays/Sheet";
import { useStudio } from "../store/hooks";
import { useAddRate } from "./api";
import { percentSpelling } from "./spellings";

export function RateSheet({ statement, onClose }: { statement: PayStatement; onClose(): void }): ReactNode {
  const { words, today } = useStudio();
  const addRate = useAddRate();
  const { staffId, name, month, rate } = statement;
  const form = useEntryForm({
    schema: newRate,
    // A first rate is usually meant for the whole month, and a later one from now on.
    defaults: { rateType: rate?.rateType ?? "session", rate: NaN, from: rate ? today : monthOf(month).from },
    async onSubmit(values) {
      await addRate({ ...values, staffId });
      showToast("Rate saved");
      onClose();
    },
  });
  const rateType = form.watch("rateType");
  const hints = {
    session: `For each ${words.session} that at least one ${words.client} attended.`,
    hour: `For the length of attended ${words.sessions}, and for desk hours.`,
    percent: "Of what attended visits are worth. A pass visit is its share of the pass's price.",
  };

  return (
    <Sheet title="Set rate" lead={name} onClose={onClose} isEdited={form.isEdited}>
      <ChoiceField
        form={form}
        name="rateType"
        label="Paid by"
        look="segments"
        options={[
          { value: "session", label: words.Session },
          { value: "hour", label: "Hour" },
          { value: "percent", label: "Percentage" },
        ]}
        onChosen={() => form.setValue("rate", NaN)}
        hint={hints[rateType]}
      />
      {rateType === "percent" ? (
        <NumberField form={form} name="rate" label="Rate" unit="%" spelling={percentSpelling} />
      ) : (
        <MoneyField form={form} name="rate" label="Rate" />
      )}
      <DateField
        form={form}
        name="from"
        label="From"
        hint="Work before this day keeps the rate that it had."
      />
      <SubmitButton form={form} label="Save rate" />
    </Sheet>
  );
}
