import { passAdjustment } from "@studiolo/contract/passes/routes";
import { mostVisits } from "@studiolo/contract/passes/shapes";
import { wholeNumber } from "@studiolo/contract/values";
import { countText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { z } from "zod";
import { ChoiceField } from "../components/forms/ChoiceField";
import { NumberField } from "../components/forms/NumberField";
import { TextField } from "../components/forms/TextField";
import { useEntryForm } from "../components/forms/useEntryForm";
import { showToast } from "../components/overlays/overlayState";
import { useAdjustPass } from "./api";
import { PassChangeSheet, reasonHint, type PassSheetProps } from "./PassChangeSheet";

// A phone's number pad has no minus, so the sign is a choice of its own.
const adjustmentForm = passAdjustment.extend({
  visits: wholeNumber(1, mostVisits),
  sign: z.literal([1, -1]),
});
const signOptions = [
  { value: 1, label: "Add" },
  { value: -1, label: "Remove" },
];

export function AdjustSheet({ pass, onClose }: PassSheetProps): ReactNode {
  const adjustPass = useAdjustPass();
  const form = useEntryForm({
    schema: adjustmentForm,
    defaults: { sign: 1, visits: 1, reason: "" },
    async onSubmit({ sign, visits, reason }) {
      await adjustPass({ passId: pass.id, visits: sign * visits, reason });
      showToast("Visits adjusted");
      onClose();
    },
  });
  const { sign, visits } = form.watch();
  const leftAfter = (pass.visitsLeft ?? 0) + sign * visits;
  const makesSense = visits > 0 && leftAfter >= 0;
  const effect = makesSense && {
    text: `The visits left go from ${pass.visitsLeft} to ${leftAfter}.`,
    buttonLabel: `${sign > 0 ? "Add" : "Remove"} ${countText(visits, "visit")}`,
  };
  return (
    <PassChangeSheet title="Adjust visits" pass={pass} form={form} effect={effect} onClose={onClose}>
      <ChoiceField form={form} name="sign" label="Change" look="segments" options={signOptions} />
      <NumberField form={form} name="visits" label="Visits" />
      <TextField form={form} name="reason" label="Reason" hint={reasonHint} />
    </PassChangeSheet>
  );
}
