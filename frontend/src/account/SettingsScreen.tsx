import type { ReactNode } from "react";
import { version } from "../../package.json";
import { ConfirmByEmail } from "../auth/ConfirmByEmail";
import { BotLinks } from "../bots/BotLinks";
import { Page } from "../components/Page";
import { Text } from "../components/Text";
import { LockSetting } from "../lock/LockSetting";
import { NotificationSettings } from "../notices/NotificationSettings";
import { useMe, useMembership } from "../store/hooks";
import { MyDataCard } from "./MyDataCard";
import { ProfileCard } from "./ProfileCard";
import { SignOutCard } from "./SignOutCard";
import { StudioDataCard } from "./StudioDataCard";

export function SettingsScreen(): ReactNode {
  const isBotSignIn = useMe().onlyStudioId !== null;
  const membership = useMembership();
  return (
    <Page area="Account" title="Settings" narrow>
      <ConfirmByEmail />
      {!isBotSignIn && (
        <>
          <ProfileCard />
          <LockSetting />
          <NotificationSettings />
          <BotLinks />
        </>
      )}
      <SignOutCard offersEverywhere={!isBotSignIn} />
      {!isBotSignIn && <MyDataCard />}
      {membership?.role === "manager" && <StudioDataCard key={membership.studio.id} />}
      <Text kind="detail" ink="faint" align="center">
        Studiolo {version} · Free, with no ads
      </Text>
    </Page>
  );
}
