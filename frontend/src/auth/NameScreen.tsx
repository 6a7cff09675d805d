import { name } from "@studiolo/contract/values";
import type { ReactNode } from "react";
import { z } from "zod";
import { SubmitButton } from "../components/forms/SubmitButton";
import { TextField } from "../components/forms/TextField";
import { useEntryForm } from "../components/forms/useEntryForm";
import { meLoaded } from "../store/account";
import { useAppDispatch, useMe } from "../store/hooks";
import { useUpdateMe } from "./api";
import { WelcomeFrame } from "./WelcomeFrame";

const nameEntry = z.object({ name });

export function NameScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { suggestedName = "" } = useMe();
  const updateMe = useUpdateMe();
  const form = useEntryForm({
    schema: nameEntry,
    defaults: { name: suggestedName },
    onSubmit: async (values) => dispatch(meLoaded(await updateMe(values))),
  });
  return (
    <WelcomeFrame title="Welcome to Studiolo" lead="What should your studios call you?">
      <TextField
        form={form}
        name="name"
        label="Your name"
        kind="name"
        autoComplete="name"
        autoFocus
        submits
      />
      <SubmitButton form={form} label="Continue" />
    </WelcomeFrame>
  );
}
