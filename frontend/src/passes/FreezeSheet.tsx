import { freezeRange } from "@studiolo/contract/passes/routes";
import { frozenDayCount } from "@studiolo/contract/passes/terms";
import { addDays } from "@studiolo/contract/time";
import { countText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { DateField } from "../components/forms/DateField";
import { useEntryForm } from "../components/forms/useEntryForm";
import { SideBySide } from "../components/layout";
import { showToast } from "../components/overlays/overlayState";
import { useStudio } from "../store/hooks";
import { useFreezePass } from "./api";
import { expiryChangeText, PassChangeSheet, type PassSheetProps } from "./PassChangeSheet";

export function FreezeSheet({ pass, onClose }: PassSheetProps): ReactNode {
  const { today } = useStudio();
  const freezePass = useFreezePass();
  const form = useEntryForm({
    schema: freezeRange,
    defaults: { from: today, to: addDays(today, 6) },
    async onSubmit(range) {
      await freezePass({ ...range, passId: pass.id });
      showToast("Pass frozen");
      onClose();
    },
  });
  const range = freezeRange.safeParse(form.watch()).data;
  const effect = range && {
    text: expiryChangeText(pass, frozenDayCount(range, pass.closedDays)),
    buttonLabel: `Freeze for ${countText(frozenDayCount(range, []), "day")}`,
  };
  return (
    <PassChangeSheet title="Freeze pass" pass={pass} form={form} effect={effect} onClose={onClose}>
      <SideBySide>
        <DateField form={form} name="from" label="First frozen day" />
        <DateField form={form} name="to" label="Last frozen day" />
      </SideBySide>
    </PassChangeSheet>
  );
}
