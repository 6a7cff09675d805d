import type { ReactNode } from "react";
import { Card } from "../src/components/Card";
import { ListRow, RowList } from "../src/components/ListRow";
import { Page } from "../src/components/Page";
import { goTo } from "../src/navigation/goTo";
import { tabNames } from "../src/navigation/screenEntry";
import { useMe } from "../src/store/hooks";
import { useMenu } from "./menu";
import { WaitingBadge } from "./WaitingBadge";

export function MenuScreen(): ReactNode {
  const me = useMe();
  const groups = useMenu()
    .map(({ title, items }) => ({ title, items: items.filter(({ screen }) => !tabNames.includes(screen)) }))
    .filter(({ items }) => items.length > 0);
  return (
    <Page area={me.name} title="Menu" narrow>
      {groups.map(({ title, items }) => (
        <Card key={title} title={title}>
          <RowList>
            {items.map((item) => (
              <ListRow
                key={item.screen}
                title={item.label}
                icon={item.icon}
                trailing={<WaitingBadge items={[item]} />}
                onPress={() => goTo(item.screen)}
              />
            ))}
          </RowList>
        </Card>
      ))}
    </Page>
  );
}
