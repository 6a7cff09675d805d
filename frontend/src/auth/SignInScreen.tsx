import { useState, type ReactNode } from "react";
import { Button } from "../components/Button";
import { useAppServices } from "../device/services";
import { signIn } from "../store/account";
import { useAppDispatch } from "../store/hooks";
import { BotSignIn } from "./BotSignIn";
import { EmailSignIn } from "./EmailSignIn";

export function SignInScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { SignInFooter } = useAppServices();
  const [usesBot, setUsesBot] = useState(false);

  if (usesBot) return <BotSignIn onLeave={() => setUsesBot(false)} />;
  return (
    <EmailSignIn
      title="Sign in"
      lead="No password needed. New here? The same code creates your account."
      footer={SignInFooter && <SignInFooter />}
      onSignedIn={(answer) => dispatch(signIn(answer))}
    >
      <Button label="Use my studio's bot" icon="send" kind="secondary" onPress={() => setUsesBot(true)} />
    </EmailSignIn>
  );
}
