import { useFonts } from "expo-font";
import { hide as hideSplash } from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";
import { SafeAreaView } from "react-native-safe-area-context";
import { useLiveUpdates } from "../src/api/useLiveUpdates";
import { useMidnightRefetch } from "../src/api/useMidnightRefetch";
import { useCurrentAccount } from "../src/auth/api";
import { NameScreen } from "../src/auth/NameScreen";
import { SignInScreen } from "../src/auth/SignInScreen";
import { iconFont } from "../src/components/Icon";
import { Loaded } from "../src/components/Loaded";
import { OverlayHost } from "../src/components/overlays/OverlayHost";
import { useAppServices } from "../src/device/services";
import { LockGate } from "../src/lock/LockGate";
import { useConnectionWatch } from "../src/offline/useConnectionWatch";
import { useAppSelector, useMembership } from "../src/store/hooks";
import { FoundStudioKeeper } from "../src/studios/FoundStudioKeeper";
import { fontFiles } from "../src/theme";
import { Shell } from "./Shell";

// Made once, so that a refetch of the account redraws nothing.
const shell = (
  <>
    <Shell />
    <FoundStudioKeeper />
  </>
);

function SignedIn(): ReactNode {
  const account = useCurrentAccount();
  if (account.data) return account.data.name ? shell : <NameScreen />;
  return (
    <SafeAreaView>
      <Loaded reading={account}>{() => null}</Loaded>
    </SafeAreaView>
  );
}

/** Sign-in and the lock stand outside the navigators, so that a link survives them and opens afterwards. */
export function Entrance(): ReactNode {
  const [hasFonts, fontError] = useFonts({ ...fontFiles, ...iconFont });
  const token = useAppSelector((state) => state.account.token);
  const studioId = useMembership()?.studio.id;
  const { crashReporter } = useAppServices();
  const isReady = token !== undefined && (hasFonts || fontError !== null);
  useLiveUpdates();
  useMidnightRefetch();
  useConnectionWatch();
  useEffect(() => crashReporter?.setStudio(studioId), [crashReporter, studioId]);
  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <LockGate>
      {token === null ? <SignInScreen /> : <SignedIn />}
      <OverlayHost isRoot />
    </LockGate>
  );
}
