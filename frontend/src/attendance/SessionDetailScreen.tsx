import type { Register } from "@studiolo/contract/attendance/register";
import { isUnmarked } from "@studiolo/contract/bookings/routes";
import { dayText } from "@studiolo/contract/wording";
import { useCallback, useState, type ReactNode } from "react";
import { NextVisitButton } from "../appointments/NextVisitButton";
import { Banner } from "../components/Banner";
import { Button } from "../components/Button";
import { Loaded } from "../components/Loaded";
import { Page } from "../components/Page";
import { ZoneNote } from "../components/ZoneNote";
import { useParams } from "../navigation/goTo";
import { SessionActions } from "../schedule/SessionActions";
import { useRegister } from "../sessions/api";
import { hoursText } from "../sessions/sessionWording";
import { useStudio } from "../store/hooks";
import type { BookingTask, OpenTask } from "./bookingTask";
import { BookingTaskSheet } from "./BookingTaskSheet";
import { BookSomeoneSheet } from "./BookSomeoneSheet";
import { CancelledBookingsCard } from "./CancelledBookingsCard";
import { RegisterCard } from "./RegisterCard";
import { useMarking } from "./useMarking";
import { WaitlistCard } from "./WaitlistCard";

function whenAndWho(session: Register, zone: string): string {
  return `${dayText(session.date)}, ${hoursText(session, zone)} · ${session.trainerName}`;
}

export function SessionDetailScreen(): ReactNode {
  const { sessionId } = useParams<"SessionDetail">();
  const { words, studio, today } = useStudio();
  const register = useRegister({ sessionId });
  const { rows, mark } = useMarking(sessionId, register.data?.bookings ?? []);
  const [opened, setOpened] = useState<{ bookingId: string; task: BookingTask }>();
  const [isBooking, setIsBooking] = useState(false);

  const openTask = useCallback<OpenTask>((bookingId, task) => setOpened({ bookingId, task }), []);
  const openedRow = rows.find(({ id }) => id === opened?.bookingId);
  const booked = rows.filter(({ status }) => status !== "cancelled");
  const expected = booked.filter(({ status, cannotCome }) => isUnmarked(status) && !cannotCome);
  const markAll = `Mark ${expected.length === booked.length ? "all" : "the other"} ${expected.length} attended`;
  const isOnLaterDay = register.data !== undefined && register.data.date > today;
  const isBookable = register.data?.status === "scheduled" && !register.data.isAppointment;
  const book = {
    label: "Book",
    spoken: `Book a ${words.client}`,
    icon: "user-plus",
    onPress: () => setIsBooking(true),
  } as const;

  return (
    <Page
      area={words.Session}
      title={register.data?.serviceName ?? words.Session}
      lead={register.data && whenAndWho(register.data, studio.timeZone)}
      action={isBookable ? book : undefined}
      footer={
        expected.length > 1 && (
          <Button
            label={markAll}
            kind={isOnLaterDay ? "secondary" : "primary"}
            icon="check"
            onPress={() => mark(expected, "attended")}
          />
        )
      }
      onRefresh={register.refetch}
    >
      <Loaded reading={register}>
        {(session) => (
          <>
            <ZoneNote timeZone={studio.timeZone} />
            {session.status === "cancelled" ? (
              <Banner tone="caution" text={`This ${words.session} was cancelled.`} />
            ) : (
              <RegisterCard rows={booked} session={session} mark={mark} openTask={openTask} />
            )}
            <WaitlistCard session={session} />
            <CancelledBookingsCard
              rows={rows.filter(({ status }) => status === "cancelled")}
              openTask={openTask}
            />
            {session.isAppointment && booked[0] && (
              <NextVisitButton visit={session} clientId={booked[0].clientId} />
            )}
            <SessionActions session={session} />
            {isBooking && (
              <BookSomeoneSheet
                session={session}
                bookedCardIds={booked.map(({ clientId }) => clientId)}
                onClose={() => setIsBooking(false)}
              />
            )}
            {opened && openedRow && (
              <BookingTaskSheet
                task={opened.task}
                session={session}
                row={openedRow}
                mark={mark}
                openTask={openTask}
                onClose={() => setOpened(undefined)}
              />
            )}
          </>
        )}
      </Loaded>
    </Page>
  );
}
