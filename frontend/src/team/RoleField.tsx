import type { MemberDetails } from "@studiolo/contract/team/routes";
import type { ReactNode } from "react";
import type { Path } from "react-hook-form";
import { ChoiceField } from "../components/forms/ChoiceField";
import type { EntryForm } from "../components/forms/useEntryForm";
import { useStudio } from "../store/hooks";

export function RoleField<Values extends MemberDetails>({ form }: { form: EntryForm<Values> }): ReactNode {
  const { words } = useStudio();
  const hints = {
    trainer: `Sees only their own ${words.sessions}, ${words.clients} and pay, and asks for schedule changes.`,
    manager: "Sees and changes everything, money and the team included.",
  };
  return (
    <ChoiceField
      form={form}
      name={"role" as Path<Values>}
      label="Role"
      look="segments"
      options={[
        { value: "trainer", label: words.Trainer },
        { value: "manager", label: "Manager" },
      ]}
      hint={hints[form.watch().role]}
    />
  );
}
