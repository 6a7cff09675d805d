import type { WorkingHours } from "@studiolo/contract/availability/routes";
import { usualHours, type WorkingDay } from "@studiolo/contract/availability/workingWeek";
import type { ReactNode } from "react";
import { Button } from "../components/Button";
import { ChoicesField } from "../components/forms/ChoiceField";
import { TimeField } from "../components/forms/DateField";
import { SubmitButton } from "../components/forms/SubmitButton";
import { useEntryForm } from "../components/forms/useEntryForm";
import { Column, SideBySide } from "../components/layout";
import { showToast } from "../components/overlays/overlayState";
import { Sheet } from "../components/overlays/Sheet";
import { useSetWorkingHours } from "./api";
import { BreakFields } from "./BreakFields";
import { hoursForm } from "./hoursForm";
import { weekdayOptions } from "./weekdays";

interface WorkingDaySheetProps {
  hours: WorkingHours;
  weekday: number;
  onClose(): void;
}

/** Edits one weekday, and gives the same hours to any others that are ticked. */
export function WorkingDaySheet({ hours, weekday, onClose }: WorkingDaySheetProps): ReactNode {
  const setWorkingHours = useSetWorkingHours();
  const planned = hours.week.find((day) => day.weekday === weekday);
  const form = useEntryForm({
    schema: hoursForm,
    defaults: { ...(planned ?? hours.week[0] ?? usualHours), weekday, weekdays: [weekday] },
    onSubmit: ({ weekdays, ...day }) => save(weekdays, day),
  });
  const ticked = form.watch("weekdays");

  async function save(weekdays: number[], day: WorkingDay | null): Promise<void> {
    const kept = hours.week.filter((other) => !weekdays.includes(other.weekday));
    const changed = day ? weekdays.map((each) => ({ ...day, weekday: each })) : [];
    const week = [...kept, ...changed].sort((one, other) => one.weekday - other.weekday);
    await setWorkingHours({ staffId: hours.staffId, week });
    showToast("Hours saved");
    onClose();
  }

  return (
    <Sheet title="Hours" lead="What is already booked stays." onClose={onClose} isEdited={form.isEdited}>
      <ChoicesField form={form} name="weekdays" label="On these days" options={weekdayOptions} />
      <SideBySide always>
        <TimeField form={form} name="from" label="From" />
        <TimeField form={form} name="to" label="Until" />
      </SideBySide>
      <BreakFields form={form} />
      <Column gap="tight">
        <SubmitButton form={form} label="Save hours" />
        {hours.week.some((day) => ticked.includes(day.weekday)) && (
          <Button
            kind="secondary"
            label={ticked.length === 1 ? "Make it a day off" : `Make ${ticked.length} days off`}
            onPress={() => save(ticked, null)}
          />
        )}
      </Column>
    </Sheet>
  );
}
