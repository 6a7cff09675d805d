import { newStaffMember, type NewStaffMember } from "@studiolo/contract/staff/routes";
import type { ReactNode } from "react";
import { SubmitButton } from "../components/forms/SubmitButton";
import { TextField } from "../components/forms/TextField";
import { useEntryForm } from "../components/forms/useEntryForm";
import { showToast } from "../components/overlays/overlayState";
import { Sheet } from "../components/overlays/Sheet";
import { useInviteStaff } from "./api";
import { RoleField } from "./RoleField";

interface InviteSheetProps {
  /** A former member who is coming back. */
  returning?: NewStaffMember;
  onClose(): void;
}

export function InviteSheet({ returning, onClose }: InviteSheetProps): ReactNode {
  const inviteStaff = useInviteStaff();
  const form = useEntryForm({
    schema: newStaffMember,
    defaults: returning ?? { name: "", email: "", role: "trainer" },
    async onSubmit(values) {
      const { name, isMailed } = await inviteStaff(values);
      const unmailed = `Added, but today's limit of mailed invitations is reached. Tell ${name} to sign in.`;
      if (isMailed) showToast(`Invitation sent to ${values.email}`);
      else showToast(unmailed, { tone: "danger" });
      onClose();
    },
  });
  return (
    <Sheet
      title="Invite to the team"
      lead="They join by signing in with this e-mail."
      onClose={onClose}
      isEdited={form.isEdited}
    >
      <TextField form={form} name="name" label="Name" kind="name" />
      <TextField form={form} name="email" label="E-mail" kind="email" />
      <RoleField form={form} />
      <SubmitButton form={form} label="Send invitation" />
    </Sheet>
  );
}
