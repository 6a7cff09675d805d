import { longDayText } from "@studiolo/contract/wording";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { useAppointmentServices } from "../appointments/useAppointmentServices";
import { Column, SideBySide } from "../components/layout";
import { Loaded } from "../components/Loaded";
import { Page } from "../components/Page";
import { useLayout } from "../components/useLayout";
import { ZoneNote } from "../components/ZoneNote";
import { goTo } from "../navigation/goTo";
import { CannotComeCard } from "../regulars/CannotComeCard";
import { useNow, useStudio } from "../store/hooks";
import { useToday } from "./api";
import { AttentionCard } from "./AttentionCard";
import { SessionsCard } from "./SessionsCard";
import { SetupChecklist } from "./SetupChecklist";
import { ShortcutsCard } from "./ShortcutsCard";
import { WaitingCards } from "./WaitingCards";
import { WaitingTiles } from "./WaitingTiles";

const refreshEveryMs = 5 * 60_000;

/** Sessions end and the day turns with no event to say so. */
function useRefreshAsTimePasses(refetch: () => unknown): void {
  const period = Math.floor(Date.parse(useNow()) / refreshEveryMs);
  const refresh = useEffectEvent(refetch);
  useEffect(() => void refresh(), [period]);
}

export function TodayScreen(): ReactNode {
  const { studio, today, words } = useStudio();
  const { isPhone } = useLayout();
  const reading = useToday({});
  useRefreshAsTimePasses(reading.refetch);
  const takesAppointments = Boolean(useAppointmentServices().data?.length);
  const book = {
    label: "Book",
    spoken: `Book a ${words.client}`,
    icon: "user-plus",
    onPress: () => goTo("NewAppointment"),
  } as const;

  return (
    <Page
      area={longDayText(reading.data?.date ?? today)}
      title="Today"
      action={takesAppointments ? book : undefined}
      onRefresh={reading.refetch}
    >
      <Loaded reading={reading}>
        {(day) => (
          <>
            <ZoneNote timeZone={studio.timeZone} />
            {day.setup?.hasBookings !== false && <WaitingTiles waiting={day} />}
            <SideBySide>
              <Column gap="base">
                {day.setup?.hasBookings === false && <SetupChecklist setup={day.setup} />}
                <SessionsCard sessions={day.sessions} />
                <AttentionCard day={day} />
                <CannotComeCard />
                {!isPhone && <ShortcutsCard />}
              </Column>
              <Column gap="base">
                <WaitingCards waiting={day} />
                {day.setup?.hasBookings && <SetupChecklist setup={day.setup} />}
                {isPhone && <ShortcutsCard />}
              </Column>
            </SideBySide>
          </>
        )}
      </Loaded>
    </Page>
  );
}
