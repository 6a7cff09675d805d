import { memberDetails, type TeamMember } from "@studiolo/contract/team/routes";
import type { ReactNode } from "react";
import { Banner } from "../components/Banner";
import { SubmitButton } from "../components/forms/SubmitButton";
import { TextField } from "../components/forms/TextField";
import { useEntryForm } from "../components/forms/useEntryForm";
import { showToast } from "../components/overlays/overlayState";
import { Sheet } from "../components/overlays/Sheet";
import { useStudio } from "../store/hooks";
import { useUpdateTeamMember } from "./api";
import { RoleField } from "./RoleField";

export function EditMemberSheet({ member, onClose }: { member: TeamMember; onClose(): void }): ReactNode {
  const { words, staffId: ownId } = useStudio();
  const updateMember = useUpdateTeamMember();
  const form = useEntryForm({
    schema: memberDetails,
    defaults: { name: member.name, role: member.role },
    async onSubmit(_values, changes) {
      await updateMember({ ...changes, staffId: member.id });
      showToast("Changes saved");
      onClose();
    },
  });
  const stepsDown = member.id === ownId && form.watch("role") !== "manager";
  return (
    <Sheet title="Name and role" onClose={onClose} isEdited={form.isEdited}>
      <TextField form={form} name="name" label="Name" kind="name" hint={`${words.Clients} see this name.`} />
      {member.isOwner ? (
        <Banner tone="neutral" text="The owner is always a manager." />
      ) : (
        <RoleField form={form} />
      )}
      {stepsDown && <Banner tone="caution" text="Only another manager can give you the manager role back." />}
      <SubmitButton form={form} label="Save changes" />
    </Sheet>
  );
}
