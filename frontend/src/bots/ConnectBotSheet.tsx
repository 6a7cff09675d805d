import { platformNames, type BotPlatform } from "@studiolo/contract/bots/platforms";
import { botsRoutes, type StudioBot } from "@studiolo/contract/bots/routes";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Banner } from "../components/Banner";
import { SubmitButton } from "../components/forms/SubmitButton";
import { TextField } from "../components/forms/TextField";
import { useEntryForm } from "../components/forms/useEntryForm";
import { Column, Row } from "../components/layout";
import { showToast } from "../components/overlays/overlayState";
import { Sheet } from "../components/overlays/Sheet";
import { Text } from "../components/Text";
import { corner, palette } from "../theme";
import { useConnectBot } from "./api";

const vkSteps = [
  "In your VK community, open Manage, then API usage.",
  "Create a token that allows community management and messages.",
  "Copy the token and paste it here.",
];
const firstSteps: Record<BotPlatform, string[]> = {
  telegram: [
    "In Telegram, open @BotFather and send /newbot.",
    "Give the bot your studio's name, and a username.",
    "Copy the token from the answer and paste it here.",
  ],
  vk: vkSteps,
};
const renewalSteps: Record<BotPlatform, string[]> = {
  telegram: [
    "In Telegram, open @BotFather and send /token.",
    "Choose your bot.",
    "Copy the token and paste it here.",
  ],
  vk: vkSteps,
};

interface ConnectBotSheetProps {
  platform: BotPlatform;
  present: StudioBot | undefined;
  onClose(): void;
}

export function ConnectBotSheet({ platform, present, onClose }: ConnectBotSheetProps): ReactNode {
  const connectBot = useConnectBot();
  const form = useEntryForm({
    schema: botsRoutes.connectBot.input,
    defaults: { platform, token: "" },
    async onSubmit(values) {
      const { username } = await connectBot(values);
      onClose();
      showToast(`@${username} is connected`);
    },
  });
  return (
    <Sheet title={`Connect ${platformNames[platform]}`} onClose={onClose} isEdited={form.isEdited}>
      <Column>
        {(present ? renewalSteps : firstSteps)[platform].map((step, index) => (
          <Row key={step} gap="snug" style={styles.step}>
            <View style={styles.number}>
              <Text kind="label" ink="navy">
                {index + 1}
              </Text>
            </View>
            <Text>{step}</Text>
          </Row>
        ))}
      </Column>
      <TextField
        form={form}
        name="token"
        label="Token"
        hint="It is stored encrypted, and never shown again."
        kind="exact"
        autoComplete="off"
      />
      {present && (
        <Banner
          tone="caution"
          text={`This signs out whoever signed in through @${present.username}. Another bot's token also unlinks every chat.`}
        />
      )}
      <SubmitButton form={form} label="Connect bot" />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: "flex-start" },
  number: {
    minWidth: 24,
    minHeight: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.full,
    backgroundColor: palette.navyTint,
  },
});
