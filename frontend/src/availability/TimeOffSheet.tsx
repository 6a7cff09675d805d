import { newTimeOff } from "@studiolo/contract/availability/routes";
import type { ReactNode } from "react";
import { SubmitButton } from "../components/forms/SubmitButton";
import { useEntryForm } from "../components/forms/useEntryForm";
import { showToast } from "../components/overlays/overlayState";
import { Sheet } from "../components/overlays/Sheet";
import { goTo } from "../navigation/goTo";
import { useStudio } from "../store/hooks";
import { useAddTimeOff } from "./api";
import { TimeOffFields } from "./TimeOffFields";

export function TimeOffSheet({ staffId, onClose }: { staffId: string; onClose(): void }): ReactNode {
  const { today } = useStudio();
  const addTimeOff = useAddTimeOff();
  const form = useEntryForm({
    schema: newTimeOff,
    defaults: { from: today, to: today, fromTime: null, toTime: null, note: "" },
    async onSubmit(values) {
      const { from, to, sessionsToCover } = await addTimeOff({ ...values, staffId });
      showToast("Time off saved");
      onClose();
      if (sessionsToCover > 0) goTo("Cover", { staffId, from, to });
    },
  });
  return (
    <Sheet title="Time off" onClose={onClose} isEdited={form.isEdited}>
      <TimeOffFields form={form} />
      <SubmitButton form={form} label="Save time off" />
    </Sheet>
  );
}
