import { newPassType } from "@studiolo/contract/passes/routes";
import type { PassType } from "@studiolo/contract/passes/shapes";
import type { ReactNode } from "react";
import { Button } from "../components/Button";
import { ChoicesField } from "../components/forms/ChoiceField";
import { MoneyField, NumberField } from "../components/forms/NumberField";
import { SubmitButton } from "../components/forms/SubmitButton";
import { SwitchRow } from "../components/forms/SwitchField";
import { TextField } from "../components/forms/TextField";
import { useEntryForm } from "../components/forms/useEntryForm";
import { SideBySide } from "../components/layout";
import { askFirst, showToast } from "../components/overlays/overlayState";
import { Sheet } from "../components/overlays/Sheet";
import { useServices } from "../services/api";
import { useCreatePassType, useRemovePassType, useUpdatePassType } from "./api";

const blank = { name: "", visits: 8, validDays: 30, price: NaN, serviceIds: [] };

function SaleToggle({ type, onDone }: { type: PassType; onDone(): void }): ReactNode {
  const updatePassType = useUpdatePassType();
  const removePassType = useRemovePassType();
  const typeId = type.id;

  async function sellAgain(): Promise<void> {
    await updatePassType({ typeId, archived: false });
    showToast("Back on sale");
    onDone();
  }

  async function stopSelling(): Promise<void> {
    const question = {
      title: `Stop selling ${type.name}?`,
      text: "Passes that were already sold keep working.",
    };
    if (!(await askFirst({ ...question, confirmLabel: "Stop selling", isDestructive: true }))) return;
    const outcome = await removePassType({ typeId });
    showToast(outcome.archived ? "Pass archived" : "Pass deleted");
    onDone();
  }

  if (type.archived) return <Button label="Sell it again" kind="secondary" onPress={sellAgain} />;
  return <Button label="Stop selling" kind="danger" onPress={stopSelling} />;
}

export function PassTypeSheet({ type, onClose }: { type?: PassType; onClose(): void }): ReactNode {
  const createPassType = useCreatePassType();
  const updatePassType = useUpdatePassType();
  const services = useServices({}).data?.items ?? [];
  const form = useEntryForm({
    schema: newPassType,
    defaults: type ?? blank,
    async onSubmit(terms, changes) {
      await (type ? updatePassType({ ...changes, typeId: type.id }) : createPassType(terms));
      showToast("Pass saved");
      onClose();
    },
  });
  const isUnlimited = form.watch("visits") === null;
  const offered = services.filter(({ id, archived }) => !archived || type?.serviceIds.includes(id));

  return (
    <Sheet
      title={type ? "Edit pass" : "New pass"}
      lead={type && "Passes that were already sold keep their terms."}
      isEdited={form.isEdited}
      onClose={onClose}
    >
      <TextField form={form} name="name" label="Name" />
      <SwitchRow
        label="Unlimited visits"
        isOn={isUnlimited}
        onChange={(isOn) => form.setValue("visits", isOn ? null : blank.visits, { shouldDirty: true })}
      />
      <SideBySide always>
        {!isUnlimited && <NumberField form={form} name="visits" label="Visits" />}
        <NumberField form={form} name="validDays" label="Valid for" unit="days" />
      </SideBySide>
      <MoneyField form={form} name="price" label="Price" />
      <ChoicesField
        form={form}
        name="serviceIds"
        label="Good for"
        hint="With none chosen, it is good for every service."
        options={offered.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <SubmitButton form={form} label="Save pass" />
      {type && <SaleToggle type={type} onDone={onClose} />}
    </Sheet>
  );
}
