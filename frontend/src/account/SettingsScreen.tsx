import Constants from "expo-constants";
import type { ReactNode } from "react";
import { Page } from "../components/Page";
import { Text } from "../components/Text";
import { LockSetting } from "../lock/LockSetting";
import { useMe } from "../store/hooks";
import { ProfileCard } from "./ProfileCard";
import { SignOutCard } from "./SignOutCard";

export function SettingsScreen(): ReactNode {
  const isBotSignIn = useMe().onlyStudioId !== null;
  return (
    <Page area="Account" title="Settings" narrow>
      {!isBotSignIn && (
        <>
          <ProfileCard />
          <LockSetting />
        </>
      )}
      <SignOutCard offersEverywhere={!isBotSignIn} />
      <Text kind="detail" ink="faint" align="center">
        Studiolo {Constants.expoConfig?.version} · Free, with no ads
      </Text>
    </Page>
  );
}
