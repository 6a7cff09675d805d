import type { NewTimeOff } from "@studiolo/contract/availability/routes";
import { useEffect, type ReactNode } from "react";
import { DateField, TimeField } from "../components/forms/DateField";
import { SwitchRow } from "../components/forms/SwitchField";
import { TextField } from "../components/forms/TextField";
import type { EntryForm } from "../components/forms/useEntryForm";
import { SideBySide } from "../components/layout";

export function TimeOffFields({ form }: { form: EntryForm<NewTimeOff> }): ReactNode {
  const [from, fromTime] = form.watch(["from", "fromTime"]);
  const hasTimes = typeof fromTime === "string";
  const { getValues, setValue } = form;

  useEffect(() => {
    if (getValues("to") < from) setValue("to", from);
  }, [from, getValues, setValue]);

  function setWholeDays(isWhole: boolean): void {
    form.setValue("fromTime", isWhole ? null : "12:00", { shouldDirty: true });
    form.setValue("toTime", isWhole ? null : "14:00", { shouldDirty: true });
  }

  return (
    <>
      <SideBySide>
        <DateField form={form} name="from" label="First day" />
        <DateField form={form} name="to" label="Last day" />
      </SideBySide>
      <SwitchRow label="Whole days" isOn={!hasTimes} onChange={setWholeDays} />
      {hasTimes && (
        <SideBySide always>
          <TimeField form={form} name="fromTime" label="Away from" hint="On the first day" />
          <TimeField form={form} name="toTime" label="Back at" hint="On the last day" />
        </SideBySide>
      )}
      <TextField form={form} name="note" label="Note" hint="Optional, such as “Holiday”." />
    </>
  );
}
