import { useEffect, useState, type ReactNode } from "react";
import { BackHandler, Keyboard, Platform, ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { Banner } from "../components/Banner";
import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { Icon } from "../components/Icon";
import { Column } from "../components/layout";
import { Text } from "../components/Text";
import type { Biometrics } from "../device/services";
import { corner, palette, space } from "../theme";
import { UnlockByCode } from "./UnlockByCode";
import { useBiometricUnlock } from "./useBiometricUnlock";
import { useSignOutHere } from "./useSignOutHere";

/** Neither the keyboard nor Android's back button may work the screens underneath. */
function useOwnTheInput(): void {
  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

interface LockScreenProps {
  biometrics: Biometrics;
  /** Each open modal draws this screen too, and only the app's own may prompt by itself. */
  asksAtOnce?: boolean;
}

export function LockScreen({ biometrics, asksAtOnce = false }: LockScreenProps): ReactNode {
  const { ask, hasFailed } = useBiometricUnlock(biometrics, asksAtOnce);
  const signOut = useSignOutHere();
  const [isCodeSent, setIsCodeSent] = useState(false);
  useOwnTheInput();

  return (
    <SafeAreaView style={[StyleSheet.absoluteFill, styles.screen]}>
      <ScrollView role="main" keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scroll}>
        <Column gap="base" style={styles.middle}>
          <Column gap="tight" style={styles.head}>
            <View style={styles.disc}>
              <Icon name="lock" size={30} ink="white" />
            </View>
            <Text kind="display" level={1} align="center">
              Studiolo is locked
            </Text>
            <Text ink="second" align="center">
              {isCodeSent
                ? "We sent a code to your e-mail address. It works for 10 minutes."
                : "Use your face or fingerprint to carry on."}
            </Text>
          </Column>
          <Card>
            {hasFailed && !isCodeSent && (
              <Banner tone="caution" text="That did not work. Try again, or use an e-mail code." />
            )}
            {!isCodeSent && <Button label="Unlock" icon="unlock" onPress={ask} />}
            <UnlockByCode isSent={isCodeSent} onSent={() => setIsCodeSent(true)} />
            {isCodeSent && <Button label="Use face or fingerprint" kind="quiet" onPress={ask} />}
          </Card>
          <Button label="Sign out" kind="quiet" onPress={signOut} />
        </Column>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: palette.page },
  scroll: { flexGrow: 1, justifyContent: "center", padding: space.base },
  middle: { width: "100%", maxWidth: 400, alignSelf: "center" },
  head: { alignItems: "center", marginBottom: space.tight },
  disc: {
    padding: space.loose,
    marginBottom: space.tight,
    borderRadius: corner.full,
    backgroundColor: palette.navy,
  },
});
