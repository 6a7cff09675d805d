import { useState, type ReactNode } from "react";
import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { showToast } from "../components/overlays/overlayState";
import { Sheet } from "../components/overlays/Sheet";
import { Text } from "../components/Text";
import { signIn } from "../store/account";
import { useAppDispatch, useMe } from "../store/hooks";
import { useSendCode, useVerifyCode } from "./api";
import { CodeForm } from "./CodeForm";

/** Turns a sign-in by bot into a full one. For any other sign-in it draws nothing. */
export function ConfirmByEmail(): ReactNode {
  const { email, onlyStudioId } = useMe();
  const dispatch = useAppDispatch();
  const sendCode = useSendCode();
  const verifyCode = useVerifyCode();
  const [isAsking, setIsAsking] = useState(false);

  async function ask(): Promise<void> {
    await sendCode({ email });
    setIsAsking(true);
  }

  async function giveCode(code: string): Promise<void> {
    await dispatch(signIn(await verifyCode({ email, code })));
    showToast("Confirmed. Your whole account is open.");
  }

  if (onlyStudioId === null) return null;
  return (
    <Card title="Signed in by bot">
      <Text ink="second">
        A bot&apos;s code opens your bookings at this studio alone. Other studios, staff roles and account
        settings need a code from your e-mail.
      </Text>
      <Button label="Confirm by e-mail" icon="mail" onPress={ask} />
      {isAsking && (
        <Sheet
          title="Check your e-mail"
          lead={`We sent a code to ${email}.`}
          onClose={() => setIsAsking(false)}
        >
          <CodeForm submitLabel="Confirm" onCode={giveCode} onResend={() => sendCode({ email })} />
        </Sheet>
      )}
    </Card>
  );
}
