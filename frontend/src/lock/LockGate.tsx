import { useEffect, useState, type ReactNode } from "react";
import { AppState, StyleSheet, View } from "react-native";
import { Lockable, ModalLock } from "../components/overlays/Lockable";
import { Privacy, Veil } from "../components/overlays/Veil";
import { hideFromAppSwitcher } from "../device/appSwitcher";
import { useAppServices } from "../device/services";
import { useIsInFront } from "../device/useIsInFront";
import { useAppDispatch, useAppSelector } from "../store/hooks";
import { appLeft, appReturned } from "../store/lock";
import { LockScreen } from "./LockScreen";

function useTimeAway(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    // `inactive` does not count: on iOS the biometric prompt itself causes it.
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "background") dispatch(appLeft(Date.now()));
      if (state === "active") dispatch(appReturned(Date.now()));
    });
    return () => subscription.remove();
  }, [dispatch]);
}

/** At launch its children wait for the first unlock. A later lock only hides them, so nothing typed is lost. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const { biometrics } = useAppServices();
  const isOn = useAppSelector(({ account }) => Boolean(biometrics && account.me?.lockEnabled));
  const { isDue, leftAtMs } = useAppSelector((state) => state.lock);
  const isAway = !useIsInFront() || leftAtMs !== null;
  const isLocked = isOn && isDue;
  const [wasOpened, setWasOpened] = useState(false);
  if (!isLocked && !wasOpened) setWasOpened(true);

  useTimeAway();
  useEffect(() => (isOn ? hideFromAppSwitcher() : undefined), [isOn]);

  const whileUnlocked = isOn && isAway ? "veiled" : "open";
  return (
    <Privacy value={isLocked ? "locked" : whileUnlocked}>
      <View style={styles.app}>
        <ModalLock value={isLocked && biometrics && <LockScreen biometrics={biometrics} />}>
          <Lockable>{wasOpened && children}</Lockable>
        </ModalLock>
        {isLocked && biometrics && <LockScreen biometrics={biometrics} asksAtOnce />}
      </View>
      <Veil />
    </Privacy>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
});
