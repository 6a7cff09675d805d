import { toMonth } from "@studiolo/contract/payroll/months";
import { rateOn } from "@studiolo/contract/payroll/rateOn";
import { newPayEntry, payEntryKinds, type PayStatement } from "@studiolo/contract/payroll/shapes";
import { monthOf } from "@studiolo/contract/time";
import { durationText, monthText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { Banner } from "../components/Banner";
import { ChoiceField } from "../components/forms/ChoiceField";
import { DateField } from "../components/forms/DateField";
import { MoneyField, NumberField } from "../components/forms/NumberField";
import { SubmitButton } from "../components/forms/SubmitButton";
import { TextField } from "../components/forms/TextField";
import { useEntryForm } from "../components/forms/useEntryForm";
import { showToast } from "../components/overlays/overlayState";
import { Sheet } from "../components/overlays/Sheet";
import { useStudio } from "../store/hooks";
import { useAddPayEntry } from "./api";
import { hoursSpelling } from "./spellings";

export const entryNames = { desk: "Desk hours", bonus: "Bonus", deduction: "Deduction" };

const kindOptions = payEntryKinds.map((kind) => ({ value: kind, label: entryNames[kind] }));
const blank = { minutes: NaN, amount: NaN, reason: "" };

export function EntrySheet({ statement, onClose }: { statement: PayStatement; onClose(): void }): ReactNode {
  const { today } = useStudio();
  const addEntry = useAddPayEntry();
  const { staffId, name, month, rate, rates } = statement;
  const form = useEntryForm({
    schema: newPayEntry,
    defaults: {
      ...blank,
      kind: rate?.rateType === "hour" ? "desk" : "bonus",
      date: toMonth(today) === month ? today : monthOf(month).to,
    },
    async onSubmit(values) {
      await addEntry({ ...values, staffId });
      showToast(`Added to ${monthText(values.date)}`);
      onClose();
    },
  });
  const [kind, date, minutes] = form.watch(["kind", "date", "minutes"]);

  return (
    <Sheet title="Add a line" lead={name} onClose={onClose} isEdited={form.isEdited}>
      <ChoiceField form={form} name="kind" label="Kind" look="segments" options={kindOptions} />
      <DateField form={form} name="date" label="Day" />
      {kind === "desk" ? (
        <NumberField
          form={form}
          name="minutes"
          label="Hours"
          unit="h"
          spelling={hoursSpelling}
          hint={minutes > 0 ? durationText(minutes) : "Such as 4 or 2.5"}
        />
      ) : (
        <>
          <MoneyField form={form} name="amount" label="Amount" />
          <TextField form={form} name="reason" label="Reason" hint="They see it on their statement." />
        </>
      )}
      {kind === "desk" && rateOn(rates, date)?.rateType !== "hour" && (
        <Banner
          tone="caution"
          text="With no hourly rate on this day, desk hours count as a shift but earn nothing."
        />
      )}
      <SubmitButton form={form} label={`Add ${entryNames[kind].toLowerCase()}`} />
    </Sheet>
  );
}
