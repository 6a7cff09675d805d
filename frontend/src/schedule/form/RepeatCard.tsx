import { weekdayOf } from "@studiolo/contract/time";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { weekdayOptions } from "../../availability/weekdays";
import { Card } from "../../components/Card";
import { ChoiceField, ChoicesField } from "../../components/forms/ChoiceField";
import { DateField } from "../../components/forms/DateField";
import type { SessionForm } from "./useSessionForm";

const rules = [
  { value: "none", label: "Once" },
  { value: "daily", label: "Daily" },
  { value: "weekdays", label: "Weekly" },
  { value: "monthly", label: "Monthly" },
];

export function RepeatCard({ form }: { form: SessionForm }): ReactNode {
  const rule = useWatch({ control: form.control, name: "repeat.rule" });

  function suggestWeekday(): void {
    const date = form.getValues("date");
    if (date && !form.getFieldState("repeat.weekdays").isDirty)
      form.setValue("repeat.weekdays", [weekdayOf(date)]);
  }

  return (
    <Card title="Repeat">
      <ChoiceField
        form={form}
        name="repeat.rule"
        label="How often"
        options={rules}
        onChosen={suggestWeekday}
      />
      {rule === "weekdays" && (
        <ChoicesField form={form} name="repeat.weekdays" label="On" options={weekdayOptions} />
      )}
      {rule !== "none" && (
        <DateField form={form} name="repeat.until" label="Until" hint="This day is included." />
      )}
    </Card>
  );
}
