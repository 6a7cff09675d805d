import { botProblemText, platformNames, type BotPlatform } from "@studiolo/contract/bots/platforms";
import type { StudioBot } from "@studiolo/contract/bots/routes";
import { countText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { Banner } from "../components/Banner";
import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { Row } from "../components/layout";
import { ListRow, RowList } from "../components/ListRow";
import { askFirst, showToast } from "../components/overlays/overlayState";
import { StatusPill } from "../components/StatusPill";
import { useDisconnectBot } from "./api";
import { platformIcons } from "./platformIcons";

interface BotCardProps {
  platform: BotPlatform;
  bot: StudioBot | undefined;
  onConnect(): void;
}

export function BotCard({ platform, bot, onConnect }: BotCardProps): ReactNode {
  const name = platformNames[platform];
  const disconnectBot = useDisconnectBot();

  async function disconnect(botId: string): Promise<void> {
    const isSure = await askFirst({
      title: `Disconnect the ${name} bot?`,
      text: "Every linked chat is unlinked, and whoever signed in through the bot is signed out.",
      confirmLabel: "Disconnect",
      isDestructive: true,
    });
    if (!isSure) return;
    await disconnectBot({ botId });
    showToast(`The ${name} bot is disconnected`);
  }

  if (!bot) {
    const connect = <Button label="Connect" spoken={`Connect ${name}`} small onPress={onConnect} />;
    return (
      <Card testID={`bot-${platform}`}>
        <RowList>
          <ListRow icon={platformIcons[platform]} title={name} detail="Not connected" action={connect} />
        </RowList>
      </Card>
    );
  }
  const { problem } = bot;
  const connectLabel = problem ? "Connect again" : "Change token";
  return (
    <Card testID={`bot-${platform}`}>
      <RowList>
        <ListRow
          icon={platformIcons[platform]}
          title={name}
          detail={`@${bot.username}\n${countText(bot.linkedCount, "chat")} linked`}
          trailing={
            problem ? (
              <StatusPill label="Stopped" tone="danger" />
            ) : (
              <StatusPill label="Working" tone="good" />
            )
          }
        />
      </RowList>
      {problem && (
        <Banner tone="danger" text={`${botProblemText(platform, problem)} Messages wait for two days.`} />
      )}
      <Row wrap>
        <Button
          label={connectLabel}
          spoken={`${connectLabel}: ${name}`}
          kind={problem ? "primary" : "secondary"}
          small
          onPress={onConnect}
        />
        <Button
          label="Disconnect"
          spoken={`Disconnect ${name}`}
          kind="quiet"
          small
          onPress={() => disconnect(bot.id)}
        />
      </Row>
    </Card>
  );
}
