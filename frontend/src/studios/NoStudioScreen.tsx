import type { ReactNode } from "react";
import { Blank } from "../components/Blank";
import { Card } from "../components/Card";
import { Page } from "../components/Page";
import { goTo } from "../navigation/goTo";
import { useMe } from "../store/hooks";

export function NoStudioScreen(): ReactNode {
  return (
    <Page area="Welcome" title={useMe().name} narrow>
      <Card>
        <Blank
          icon="map-pin"
          title="Start with a studio"
          text="Find the one you go to and book, or register your own and get a website with online booking."
          actions={[
            { label: "Find studio", icon: "search", onPress: () => goTo("FindStudio") },
            { label: "Register studio", icon: "plus", onPress: () => goTo("RegisterStudio") },
          ]}
        />
      </Card>
    </Page>
  );
}
