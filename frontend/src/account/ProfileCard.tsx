import { authRoutes } from "@studiolo/contract/auth/routes";
import { useState, type ReactNode } from "react";
import { useUpdateMe } from "../auth/api";
import { phoneText } from "../cards/phoneText";
import { Avatar } from "../components/Avatar";
import { Card } from "../components/Card";
import { SubmitButton } from "../components/forms/SubmitButton";
import { TextField } from "../components/forms/TextField";
import { useEntryForm } from "../components/forms/useEntryForm";
import { Column, Row } from "../components/layout";
import { showToast } from "../components/overlays/overlayState";
import { Sheet } from "../components/overlays/Sheet";
import { Text } from "../components/Text";
import { meLoaded } from "../store/account";
import { useAppDispatch, useMe } from "../store/hooks";

function ProfileSheet({ onClose }: { onClose(): void }): ReactNode {
  const dispatch = useAppDispatch();
  const { name, phone } = useMe();
  const updateMe = useUpdateMe();
  const form = useEntryForm({
    schema: authRoutes.updateMe.input,
    defaults: { name, phone },
    async onSubmit(_values, changes) {
      dispatch(meLoaded(await updateMe(changes)));
      showToast("Profile saved");
      onClose();
    },
  });
  return (
    <Sheet
      title="Edit profile"
      lead="A studio gets these when you first book there."
      onClose={onClose}
      isEdited={form.isEdited}
    >
      <TextField form={form} name="name" label="Your name" kind="name" autoComplete="name" />
      <TextField
        form={form}
        name="phone"
        label="Phone"
        kind="phone"
        autoComplete="tel"
        hint="Start with + and your country’s code."
        optional
      />
      <SubmitButton form={form} label="Save profile" />
    </Sheet>
  );
}

export function ProfileCard(): ReactNode {
  const { name, email, phone } = useMe();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card title="Profile" link={{ label: "Edit", spoken: "Edit profile", onPress: () => setIsEditing(true) }}>
      <Row gap="base">
        <Avatar name={name} size={56} />
        <Column grow gap="none">
          <Text kind="heading">{name}</Text>
          <Text kind="detail">{email}</Text>
          {phone !== null && <Text kind="detail">{phoneText(phone)}</Text>}
        </Column>
      </Row>
      {isEditing && <ProfileSheet onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
