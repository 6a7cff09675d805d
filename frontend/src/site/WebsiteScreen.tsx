import type { ReactNode } from "react";
import { Linking } from "react-native";
import { Card } from "../components/Card";
import type { IconName } from "../components/Icon";
import { SideBySide } from "../components/layout";
import { ListRow, RowList } from "../components/ListRow";
import { Page } from "../components/Page";
import { ShareLink } from "../components/ShareLink";
import { goTo } from "../navigation/goTo";
import type { ScreenName } from "../navigation/screenEntry";
import { useStudio } from "../store/hooks";

const parts = [
  {
    screen: "WebsiteText",
    icon: "edit-3",
    title: "Text and contacts",
    detail: "Headline, about, address, phone",
  },
  { screen: "Photos", icon: "camera", title: "Photos", detail: "The cover and the gallery" },
  { screen: "Reviews", icon: "star", title: "Reviews", detail: "Those that you publish" },
  { screen: "Services", icon: "tag", title: "Services", detail: "With descriptions and prices" },
  { screen: "PassTypes", icon: "credit-card", title: "Passes", detail: "Those that you sell" },
] as const satisfies { screen: ScreenName; icon: IconName; title: string; detail: string }[];

export function WebsiteScreen(): ReactNode {
  const { studio, words } = useStudio();
  return (
    <Page
      area="Online"
      title="Website"
      lead={`${words.Clients} book there with no app, and its timetable keeps itself up to date.`}
      action={{
        label: "Open",
        spoken: "Open the website",
        icon: "external-link",
        onPress: () => Linking.openURL(studio.websiteUrl),
      }}
    >
      <SideBySide>
        <Card title="Share it">
          <ShareLink url={studio.websiteUrl} />
        </Card>
        <Card title="What it shows">
          <RowList>
            {parts.map(({ screen, ...row }) => (
              <ListRow key={screen} {...row} onPress={() => goTo(screen)} />
            ))}
          </RowList>
        </Card>
      </SideBySide>
    </Page>
  );
}
