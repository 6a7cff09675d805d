import { botPlatforms, type BotPlatform } from "@studiolo/contract/bots/platforms";
import type { StudioBot } from "@studiolo/contract/bots/routes";
import { useState, type ReactNode } from "react";
import { Card } from "../components/Card";
import { ListRow, RowList } from "../components/ListRow";
import { Loaded } from "../components/Loaded";
import { Page } from "../components/Page";
import { goTo } from "../navigation/goTo";
import { useStudio } from "../store/hooks";
import { useBots } from "./api";
import { BotCard } from "./BotCard";
import { ConnectBotSheet } from "./ConnectBotSheet";

export function BotsScreen(): ReactNode {
  const { words } = useStudio();
  const bots = useBots({});
  const [connecting, setConnecting] = useState<BotPlatform>();
  const botOn = (platform: BotPlatform): StudioBot | undefined =>
    bots.data?.items.find((bot) => bot.platform === platform);

  return (
    <Page
      area="Online"
      title="Bots"
      lead={`Your own bot reaches ${words.clients} and ${words.trainers} while the app is closed.`}
      onRefresh={bots.refetch}
      narrow
    >
      <Loaded reading={bots}>
        {() =>
          botPlatforms.map((platform) => (
            <BotCard
              key={platform}
              platform={platform}
              bot={botOn(platform)}
              onConnect={() => setConnecting(platform)}
            />
          ))
        }
      </Loaded>
      <Card title="What a bot does">
        <RowList>
          <ListRow
            icon="clock"
            title={`Reminds ${words.clients}`}
            detail="Before the cancel deadline, with a Cancel button"
          />
          <ListRow
            icon="key"
            title="Sends sign-in codes"
            detail="For booking at this studio, never for a staff role"
          />
          <ListRow
            icon="bell"
            title="Carries the studio's news"
            detail="Everyone links their own chat in Settings"
            onPress={() => goTo("Settings")}
          />
        </RowList>
      </Card>
      {connecting && (
        <ConnectBotSheet
          platform={connecting}
          present={botOn(connecting)}
          onClose={() => setConnecting(undefined)}
        />
      )}
    </Page>
  );
}
