import { platformNames } from "@studiolo/contract/bots/platforms";
import type { Bot, BotInvitation } from "@studiolo/contract/bots/routes";
import { setStringAsync } from "expo-clipboard";
import type { ReactNode } from "react";
// On the web this opens a new tab, where expo-linking would leave the app and lose the sign-in under way.
import { Linking } from "react-native";
import { Button } from "../components/Button";
import { Column, Row } from "../components/layout";
import { showToast } from "../components/overlays/overlayState";
import { Text } from "../components/Text";

/** Takes the person to a bot's chat. VK shows Start on a first visit only, so the nonce can be pasted too. */
export function OpenChat({ bot, invitation }: { bot: Bot; invitation: BotInvitation }): ReactNode {
  async function copy(): Promise<void> {
    await setStringAsync(invitation.nonce);
    showToast(`Copied. Send it to @${bot.username}.`);
  }

  return (
    <Column gap="tight">
      <Button
        label={`Open ${platformNames[bot.platform]}`}
        icon="external-link"
        onPress={() => Linking.openURL(invitation.link)}
      />
      <Row spread>
        <Text kind="detail">No Start button there? Copy the start message and send it to the bot.</Text>
        <Button
          label="Copy"
          spoken="Copy the start message"
          icon="copy"
          kind="secondary"
          small
          onPress={copy}
        />
      </Row>
    </Column>
  );
}
