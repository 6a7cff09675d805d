import { platformNames } from "@studiolo/contract/bots/platforms";
import type { BotInvitation, MyBot } from "@studiolo/contract/bots/routes";
import type { ReactNode } from "react";
import { OpenChat } from "../auth/OpenChat";
import { Blank } from "../components/Blank";
import { Sheet } from "../components/overlays/Sheet";
import { Text } from "../components/Text";

interface LinkChatSheetProps {
  bot: MyBot;
  invitation: BotInvitation;
  onClose(): void;
}

/** It turns to its last step by itself, once the bot has heard from the chat. */
export function LinkChatSheet({ bot, invitation, onClose }: LinkChatSheetProps): ReactNode {
  const platform = platformNames[bot.platform];
  return (
    <Sheet title={`Link ${platform}`} lead={`@${bot.username}`} onClose={onClose}>
      {bot.link === "none" ? (
        <>
          <Text>
            Open the bot of {bot.studioName} and tap Start. The link is yours alone, so pass it to nobody.
          </Text>
          <OpenChat bot={bot} invitation={invitation} />
        </>
      ) : (
        <Blank
          icon="check"
          title="Your chat is linked"
          text={`News from ${bot.studioName} now arrives in ${platform} too.`}
          actions={[{ label: "Done", onPress: onClose }]}
        />
      )}
    </Sheet>
  );
}
