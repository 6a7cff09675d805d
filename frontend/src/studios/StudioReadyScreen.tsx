import { openURL } from "expo-linking";
import type { ReactNode } from "react";
import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { Page } from "../components/Page";
import { ShareLink } from "../components/ShareLink";
import { goHome } from "../navigation/goTo";
import { useStudio } from "../store/hooks";

export function StudioReadyScreen(): ReactNode {
  const { studio, words } = useStudio();
  return (
    <Page
      area="Registered"
      title={`${studio.name} is ready`}
      lead={`${words.Clients} can book on your website, with no app needed.`}
      narrow
      footer={<Button label="Set up the studio" onPress={goHome} />}
    >
      <Card
        title="Your website"
        link={{ label: "Open", spoken: "Open the website", onPress: () => openURL(studio.websiteUrl) }}
      >
        <ShareLink url={studio.websiteUrl} />
      </Card>
    </Page>
  );
}
