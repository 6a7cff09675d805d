import type { Service } from "@studiolo/contract/services/routes";
import { countText, durationText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { Blank } from "../components/Blank";
import { Card } from "../components/Card";
import { ListRow, RowList } from "../components/ListRow";
import { Loaded } from "../components/Loaded";
import { Page } from "../components/Page";
import { Text } from "../components/Text";
import { goTo } from "../navigation/goTo";
import { useStudio } from "../store/hooks";
import { useServices } from "./api";
import { ServiceStripe } from "./ServiceStripe";

function summaryOf({ kind, durationMin, capacity }: Service): string {
  return `${durationText(durationMin)} · ${kind === "group" ? countText(capacity, "place") : "One-to-one"}`;
}

function ServiceList({ title, services }: { title: string; services: Service[] }): ReactNode {
  const { money } = useStudio();
  if (services.length === 0) return null;
  return (
    <Card title={title}>
      <RowList>
        {services.map((service) => (
          <ListRow
            key={service.id}
            title={service.name}
            detail={summaryOf(service)}
            leading={<ServiceStripe colour={service.colour} />}
            trailing={<Text kind="strong">{money(service.price)}</Text>}
            onPress={() => goTo("EditService", { serviceId: service.id })}
          />
        ))}
      </RowList>
    </Card>
  );
}

export function ServicesScreen(): ReactNode {
  const services = useServices({});
  const add = { label: "Add service", icon: "plus", onPress: () => goTo("NewService") } as const;
  return (
    <Page area="Studio" title="Services" action={add} onRefresh={services.refetch} narrow>
      <Loaded reading={services}>
        {({ items }) => (
          <>
            {items.length === 0 && (
              <Blank
                icon="tag"
                title="No services yet"
                text="A service is what people book, with its length and price."
              />
            )}
            <ServiceList title="On offer" services={items.filter((service) => !service.archived)} />
            <ServiceList title="Archived" services={items.filter((service) => service.archived)} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
