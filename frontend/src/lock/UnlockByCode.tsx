import { useState, type ReactNode } from "react";
import { toFailure } from "../api/failure";
import { CodeForm } from "../auth/CodeForm";
import { Banner } from "../components/Banner";
import { Button } from "../components/Button";
import { useAppDispatch } from "../store/hooks";
import { unlocked } from "../store/lock";
import type { Tone } from "../theme";
import { useCheckUnlockCode, useSendUnlockCode } from "./api";

/** No toast shows above the lock, so what happened is said in place. */
export function UnlockByCode({ isSent, onSent }: { isSent: boolean; onSent(): void }): ReactNode {
  const dispatch = useAppDispatch();
  const sendCode = useSendUnlockCode();
  const checkCode = useCheckUnlockCode();
  const [news, setNews] = useState<{ text: string; tone: Tone }>();

  async function send(): Promise<void> {
    try {
      await sendCode({});
      setNews(isSent ? { text: "A new code is on its way.", tone: "good" } : undefined);
      onSent();
    } catch (error) {
      setNews({ text: toFailure(error).message, tone: "danger" });
    }
  }

  async function unlock(code: string): Promise<void> {
    await checkCode({ code });
    dispatch(unlocked());
  }

  return (
    <>
      {isSent && <CodeForm submitLabel="Unlock" onCode={unlock} />}
      <Button
        label={isSent ? "Send a new code" : "E-mail me a code"}
        icon="mail"
        kind="secondary"
        onPress={send}
      />
      {news && <Banner {...news} />}
    </>
  );
}
