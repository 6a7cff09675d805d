import { platformNames } from "@studiolo/contract/bots/platforms";
import type { BotInvitation, MyBot } from "@studiolo/contract/bots/routes";
import { useState, type ReactNode } from "react";
import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { ListRow, RowList } from "../components/ListRow";
import { Loaded } from "../components/Loaded";
import { askFirst } from "../components/overlays/overlayState";
import { Text, type Ink } from "../components/Text";
import { useMyBots, useStartBotLink, useUnlinkBot } from "./api";
import { LinkChatSheet } from "./LinkChatSheet";
import { platformIcons } from "./platformIcons";

function stateOf({ link, isWorking, platform }: MyBot): { text: string; ink: Ink } {
  if (!isWorking) return { text: "Not working at the moment", ink: "caution" };
  if (link === "blocked")
    return { text: `Unblock it in ${platformNames[platform]} to get news`, ink: "caution" };
  return link === "linked" ? { text: "Linked", ink: "good" } : { text: "Not linked", ink: "faint" };
}

function BotLinkRow({ bot }: { bot: MyBot }): ReactNode {
  const startLink = useStartBotLink();
  const unlinkBot = useUnlinkBot();
  const [invitation, setInvitation] = useState<BotInvitation>();
  const platform = platformNames[bot.platform];
  const state = stateOf(bot);

  async function link(): Promise<void> {
    setInvitation(await startLink({ botId: bot.id }));
  }

  async function unlink(): Promise<void> {
    const isSure = await askFirst({
      title: `Unlink ${platform}?`,
      text: `Reminders and news from ${bot.studioName} will no longer arrive there.`,
      confirmLabel: "Unlink",
      isDestructive: true,
    });
    if (isSure) await unlinkBot({ botId: bot.id });
  }

  const action =
    bot.link === "none" ? { label: "Link", onPress: link } : { label: "Unlink", onPress: unlink };
  const canAct = bot.isWorking || bot.link !== "none";
  return (
    <>
      <ListRow
        icon={platformIcons[bot.platform]}
        title={platform}
        detail={bot.studioName}
        action={
          canAct && (
            <Button
              {...action}
              spoken={`${action.label} ${platform}: ${bot.studioName}`}
              kind="secondary"
              small
            />
          )
        }
      >
        <Text kind="label" ink={state.ink}>
          {state.text}
        </Text>
      </ListRow>
      {invitation && (
        <LinkChatSheet bot={bot} invitation={invitation} onClose={() => setInvitation(undefined)} />
      )}
    </>
  );
}

export function BotLinks(): ReactNode {
  const bots = useMyBots({});
  return (
    <Card title="Messengers">
      <Loaded reading={bots}>
        {({ items }) => (
          <>
            <Text kind="detail">
              {items.length > 0
                ? "Link a studio's bot to get its news while the app is closed."
                : "None of your studios has a Telegram or VK bot yet. Once one does, you can link it here."}
            </Text>
            {items.length > 0 && (
              <RowList>
                {items.map((bot) => (
                  <BotLinkRow key={bot.id} bot={bot} />
                ))}
              </RowList>
            )}
          </>
        )}
      </Loaded>
    </Card>
  );
}
