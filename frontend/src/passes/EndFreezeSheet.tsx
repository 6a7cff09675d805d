import type { PassFreeze } from "@studiolo/contract/passes/shapes";
import { planThaw } from "@studiolo/contract/passes/terms";
import { day } from "@studiolo/contract/values";
import { rangeText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { z } from "zod";
import { DateField } from "../components/forms/DateField";
import { useEntryForm } from "../components/forms/useEntryForm";
import { showToast } from "../components/overlays/overlayState";
import { useStudio } from "../store/hooks";
import { useEndFreeze } from "./api";
import { expiryChangeText, PassChangeSheet, type PassSheetProps } from "./PassChangeSheet";

const returnForm = z.object({ backOn: day });

export function EndFreezeSheet({
  pass,
  freeze,
  onClose,
}: PassSheetProps & { freeze: PassFreeze }): ReactNode {
  const { today } = useStudio();
  const endFreeze = useEndFreeze();
  const form = useEntryForm({
    schema: returnForm,
    defaults: { backOn: today > freeze.to ? "" : today },
    async onSubmit(values) {
      await endFreeze({ ...values, passId: pass.id, freezeId: freeze.id });
      showToast("Freeze ended");
      onClose();
    },
  });
  const entered = returnForm.safeParse(form.watch()).data;
  const effect = entered && {
    text: expiryChangeText(pass, -planThaw(pass, freeze, entered.backOn).days),
    buttonLabel: entered.backOn <= freeze.from ? "Cancel the whole freeze" : "End freeze",
  };
  return (
    <PassChangeSheet title="End freeze" pass={pass} form={form} effect={effect} onClose={onClose}>
      <DateField form={form} name="backOn" label="First day back" hint={`Frozen ${rangeText(freeze)}.`} />
    </PassChangeSheet>
  );
}
