import type { Me } from "@studiolo/contract/auth/routes";
import { email } from "@studiolo/contract/values";
import { useState, type ReactNode } from "react";
import { z } from "zod";
import { Button } from "../components/Button";
import { SubmitButton } from "../components/forms/SubmitButton";
import { TextField } from "../components/forms/TextField";
import { useEntryForm } from "../components/forms/useEntryForm";
import { useSendCode, useVerifyCode } from "./api";
import { CodeForm } from "./CodeForm";
import { WelcomeFrame, type WelcomeFrameProps } from "./WelcomeFrame";

const emailEntry = z.object({ email });

interface EmailSignInProps extends WelcomeFrameProps {
  /** Of a sign-in by bot whose chat this address will link. */
  secret?: string;
  onSignedIn(answer: { token: string; user: Me }): Promise<void>;
}

/** Asks for an address and then for its code. `children` stand under the first step's button. */
export function EmailSignIn({ secret, onSignedIn, children, ...frame }: EmailSignInProps): ReactNode {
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
          onCode={async (code) => onSignedIn(await verifyCode({ email: sentTo, code, secret }))}
          onResend={() => sendCode({ email: sentTo })}
        />
        <Button label="Use another address" kind="quiet" onPress={() => setSentTo(undefined)} />
      </WelcomeFrame>
    );
  }
  return (
    <WelcomeFrame {...frame}>
      <TextField form={form} name="email" label="E-mail" kind="email" autoComplete="email" submits />
      <SubmitButton form={form} label="Send me a code" />
      {children}
    </WelcomeFrame>
  );
}
