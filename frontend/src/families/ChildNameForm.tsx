import { newChild, type NamedCard } from "@studiolo/contract/families/routes";
import type { ReactNode } from "react";
import { SubmitButton } from "../components/forms/SubmitButton";
import { TextField } from "../components/forms/TextField";
import { useEntryForm, type EntryForm } from "../components/forms/useEntryForm";
import { useAddChild, useUpdateFamilyMember } from "./api";

type NameForm = EntryForm<{ name: string }>;

/** Renames the child, or without one adds a new child. */
export function useChildNameForm(onSaved: (card: NamedCard) => unknown, child?: NamedCard): NameForm {
  const addChild = useAddChild();
  const updateMember = useUpdateFamilyMember();
  return useEntryForm({
    schema: newChild,
    defaults: { name: child?.name ?? "" },
    async onSubmit({ name }) {
      await onSaved(await (child ? updateMember({ clientId: child.id, name }) : addChild({ name })));
    },
  });
}

export function ChildNameForm({ form, label }: { form: NameForm; label: string }): ReactNode {
  return (
    <>
      <TextField form={form} name="name" label="Child's name" kind="name" autoFocus />
      <SubmitButton form={form} label={label} />
    </>
  );
}
