import type { ReactNode } from "react";
import { useUpdateMe } from "../auth/api";
import { Card } from "../components/Card";
import { SwitchRow } from "../components/forms/SwitchField";
import { showToast } from "../components/overlays/overlayState";
import { useAppServices } from "../device/services";
import { meLoaded } from "../store/account";
import { useAppDispatch, useMe } from "../store/hooks";
import { lockAfterMin, unlocked } from "../store/lock";

export function LockSetting(): ReactNode {
  const dispatch = useAppDispatch();
  const { lockEnabled } = useMe();
  const { biometrics } = useAppServices();
  const updateMe = useUpdateMe();

  async function provesItWorks(): Promise<boolean> {
    if (await biometrics?.isSetUp()) {
      const outcome = await biometrics?.ask("Turn on the lock");
      if (outcome !== "failed") return outcome === "passed";
    }
    showToast("Set up face or fingerprint unlock in your phone’s settings, then try again.", {
      tone: "danger",
    });
    return false;
  }

  async function change(isOn: boolean): Promise<void> {
    if (isOn && !(await provesItWorks())) return;
    dispatch(unlocked());
    dispatch(meLoaded(await updateMe({ lockEnabled: isOn })));
  }

  if (!biometrics) return null;
  return (
    <Card title="Privacy">
      <SwitchRow
        label="Biometric lock"
        hint={`Asks for your face or fingerprint at launch, and after ${lockAfterMin} minutes away.`}
        isOn={lockEnabled}
        onChange={change}
      />
    </Card>
  );
}
