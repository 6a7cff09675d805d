import { passExtension } from "@studiolo/contract/passes/routes";
import { addDays } from "@studiolo/contract/time";
import { countText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { NumberField } from "../components/forms/NumberField";
import { TextField } from "../components/forms/TextField";
import { useEntryForm } from "../components/forms/useEntryForm";
import { showToast } from "../components/overlays/overlayState";
import { useStudio } from "../store/hooks";
import { useExtendPass } from "./api";
import { expiryChangeText, PassChangeSheet, reasonHint, type PassSheetProps } from "./PassChangeSheet";

export function ExtendSheet({ pass, onClose }: PassSheetProps): ReactNode {
  const { today } = useStudio();
  const extendPass = useExtendPass();
  const form = useEntryForm({
    schema: passExtension,
    defaults: { days: 7, reason: "" },
    async onSubmit(extension) {
      await extendPass({ ...extension, passId: pass.id });
      showToast("Pass extended");
      onClose();
    },
  });
  const days = passExtension.safeParse(form.watch()).data?.days ?? 0;
  const warning = addDays(pass.expiresAt, days) < today ? " That is still in the past." : "";
  const effect = days > 0 && {
    text: expiryChangeText(pass, days) + warning,
    buttonLabel: `Extend by ${countText(days, "day")}`,
  };
  return (
    <PassChangeSheet title="Extend pass" pass={pass} form={form} effect={effect} onClose={onClose}>
      <NumberField form={form} name="days" label="Days to add" />
      <TextField form={form} name="reason" label="Reason (optional)" hint={reasonHint} />
    </PassChangeSheet>
  );
}
