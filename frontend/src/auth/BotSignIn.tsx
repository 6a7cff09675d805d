import { botSignIn, type BotSignInStart, type Me } from "@studiolo/contract/auth/routes";
import { platformNames } from "@studiolo/contract/bots/platforms";
import type { FoundBot } from "@studiolo/contract/bots/routes";
import { useState, type ReactNode } from "react";
import { isFailure } from "../api/failure";
import { Button } from "../components/Button";
import { membershipChosen, signIn } from "../store/account";
import { useAppDispatch } from "../store/hooks";
import { useSendCode, useVerifyCode } from "./api";
import { BotPicker } from "./BotPicker";
import { CodeForm } from "./CodeForm";
import { EmailSignIn } from "./EmailSignIn";
import { OpenChat } from "./OpenChat";
import { WelcomeFrame } from "./WelcomeFrame";

interface Attempt extends BotSignInStart {
  bot: FoundBot;
}

function ChatCodeStep({ attempt, onLeave }: { attempt: Attempt; onLeave(): void }): ReactNode {
  const { bot, secret } = attempt;
  const platform = platformNames[bot.platform];
  const dispatch = useAppDispatch();
  const verifyCode = useVerifyCode();
  const [needsEmail, setNeedsEmail] = useState(false);
  const startOver = <Button label="Start over" kind="quiet" onPress={onLeave} />;

  async function enter(answer: { token: string; user: Me }): Promise<void> {
    await dispatch(signIn(answer));
    const seat = answer.user.memberships.find(({ studio }) => studio.id === bot.studio.id);
    dispatch(membershipChosen(seat ?? { studio: bot.studio, role: "client", staffId: null, isOwner: false }));
  }

  async function giveCode(code: string): Promise<void> {
    try {
      await enter(await verifyCode({ secret, code }));
    } catch (error) {
      if (!isFailure(error) || error.code !== "chat_not_linked") throw error;
      setNeedsEmail(true);
    }
  }

  if (needsEmail) {
    return (
      <EmailSignIn
        title="Confirm an e-mail once"
        lead={`It links this chat to your account, or creates one. Next time ${platform} is enough.`}
        secret={secret}
        onSignedIn={enter}
      >
        {startOver}
      </EmailSignIn>
    );
  }
  return (
    <WelcomeFrame
      title={`Get a code in ${platform}`}
      lead={`Open the bot of ${bot.studio.name} and tap Start. It answers with your code.`}
    >
      <OpenChat bot={bot} invitation={attempt} />
      <CodeForm submitLabel="Sign in" onCode={giveCode} autoFocus={false} />
      {startOver}
    </WelcomeFrame>
  );
}

export function BotSignIn({ onLeave }: { onLeave(): void }): ReactNode {
  const sendCode = useSendCode();
  const [attempt, setAttempt] = useState<Attempt>();

  async function start(bot: FoundBot): Promise<void> {
    setAttempt({ bot, ...botSignIn.parse(await sendCode({ botId: bot.id })) });
  }

  if (attempt) return <ChatCodeStep attempt={attempt} onLeave={onLeave} />;
  return (
    <WelcomeFrame title="Choose your studio's bot" lead="It sends your code in Telegram or VK.">
      <BotPicker onPick={start} />
      <Button label="Use e-mail instead" kind="quiet" onPress={onLeave} />
    </WelcomeFrame>
  );
}
