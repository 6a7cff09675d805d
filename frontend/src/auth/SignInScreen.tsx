import { email } from "@studiolo/contract/values";
import { useState, type ReactNode } from "react";
import { z } from "zod";
import { Button } from "../components/Button";
import { SubmitButton } from "../components/forms/SubmitButton";
import { TextField } from "../components/forms/TextField";
import { useEntryForm } from "../components/forms/useEntryForm";
import { useAppServices } from "../device/services";
import { signIn } from "../store/account";
import { useAppDispatch } from "../store/hooks";
import { useSendCode, useVerifyCode } from "./api";
import { CodeForm } from "./CodeForm";
import { WelcomeFrame } from "./WelcomeFrame";

const emailEntry = z.object({ email });

export function SignInScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { SignInFooter } = useAppServices();
  const sendCode = useSendCode();
  const verifyCode = useVerifyCode();
  const [sentTo, setSentTo] = useState<string>();
  const form = useEntryForm({
    schema: emailEntry,
    defaults: { email: "" },
    async onSubmit(values) {
      await sendCode(values);
      setSentTo(values.email);
    },
  });

  if (sentTo) {
    return (
      <WelcomeFrame title="Check your e-mail" lead={`We sent a code to ${sentTo}. It works for 10 minutes.`}>
        <CodeForm
          submitLabel="Sign in"
          onCode={async (code) => dispatch(signIn(await verifyCode({ email: sentTo, code })))}
          onResend={() => sendCode({ email: sentTo })}
        />
        <Button label="Use another address" kind="quiet" onPress={() => setSentTo(undefined)} />
      </WelcomeFrame>
    );
  }
  return (
    <WelcomeFrame
      title="Sign in"
      lead="No password needed. New here? The same code creates your account."
      footer={SignInFooter && <SignInFooter />}
    >
      <TextField form={form} name="email" label="E-mail" kind="email" autoComplete="email" />
      <SubmitButton form={form} label="Send me a code" />
    </WelcomeFrame>
  );
}
