import { useNavigation } from "@react-navigation/native";
import type { Service } from "@studiolo/contract/services/routes";
import { day } from "@studiolo/contract/values";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Blank } from "../components/Blank";
import { Card } from "../components/Card";
import { Chips } from "../components/Chip";
import { stripWeek } from "../components/DayStrip";
import { Column } from "../components/layout";
import { Loaded } from "../components/Loaded";
import { Page } from "../components/Page";
import { useLayout } from "../components/useLayout";
import { useFamily } from "../families/api";
import { useParams } from "../navigation/goTo";
import type { ScreenParams } from "../navigation/screenEntry";
import { SessionsByDay } from "../regulars/SessionsByDay";
import { useOpenSessions } from "../regulars/useOpenSessions";
import { useServices } from "../services/api";
import { useMe, useStudio } from "../store/hooks";
import { space } from "../theme";
import { BookableSessions } from "./BookableSessions";
import { BookableTimes } from "./BookableTimes";
import { ServiceOptions } from "./ServiceOptions";
import { useEnterAsClient } from "./useEnterAsClient";
import { useFreshOffers } from "./useFreshOffers";

function StudioChoice(): ReactNode {
  const { studio } = useStudio();
  const enterAsClient = useEnterAsClient();
  const own = useMe().memberships.flatMap((membership) =>
    membership.role === "client" ? membership.studio : [],
  );
  const studios = own.some(({ id }) => id === studio.id) ? own : [studio, ...own];
  if (studios.length < 2) return null;
  const options = studios.map(({ id, name }) => ({ value: id, label: name }));
  return <Chips spoken="Studio" options={options} value={studio.id} onChange={enterAsClient} />;
}

function Offers({ services }: { services: Service[] }): ReactNode {
  const { today } = useStudio();
  const { isPhone } = useLayout();
  const params = useParams<"Book">();
  const { setParams } = useNavigation<{ setParams(params: ScreenParams["Book"]): void }>();
  const service = services.length === 1 ? services[0] : services.find(({ id }) => id === params.serviceId);
  const date = day.safeParse(params.date).data;
  const setDate = (chosen: string): void => setParams({ date: chosen });
  const thisWeek = useOpenSessions(stripWeek(today, today));
  const hasTimetable = services.some(({ kind }) => kind === "group") || Boolean(thisWeek.data?.length);

  function times(): ReactNode {
    if (service?.kind === "appointment") {
      return <BookableTimes key={service.id} service={service} date={date ?? today} onDateChange={setDate} />;
    }
    if (hasTimetable || services.length === 0) {
      return (
        <Card holdsWeek>
          <SessionsByDay serviceId={service?.id} date={date} onDateChange={setDate}>
            {(sessions) => <BookableSessions sessions={sessions} />}
          </SessionsByDay>
        </Card>
      );
    }
    return (
      !isPhone && (
        <Card>
          <Blank icon="clock" title="Choose a service" text="Its free times will show here." />
        </Card>
      )
    );
  }

  return (
    <View style={[styles.steps, !isPhone && styles.columns]}>
      <View style={!isPhone && styles.services}>
        <ServiceOptions
          services={services}
          chosen={service}
          onChoose={(serviceId) => setParams({ serviceId })}
          isAboveTimetable={hasTimetable}
        />
      </View>
      <Column gap="base" grow={!isPhone}>
        {times()}
      </Column>
    </View>
  );
}

export function BookScreen(): ReactNode {
  const { words } = useStudio();
  const refresh = useFreshOffers();
  // Read ahead, so that the booking sheet opens complete.
  useFamily({});
  return (
    <Page area="Book" title={`Book ${words.aSession}`} onRefresh={refresh}>
      <StudioChoice />
      <Loaded reading={useServices({})}>{({ items }) => <Offers services={items} />}</Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({
  steps: { gap: space.base },
  columns: { flexDirection: "row", alignItems: "flex-start" },
  services: { width: "32%" },
});
