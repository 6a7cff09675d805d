import type { Register } from "@studiolo/contract/attendance/register";
import { attendanceRoutes } from "@studiolo/contract/attendance/routes";
import { isUnmarked } from "@studiolo/contract/bookings/routes";
import { dayText } from "@studiolo/contract/wording";
import { useCallback, useState, type ReactNode } from "react";
import { NextVisitButton } from "../appointments/NextVisitButton";
import { Banner } from "../components/Banner";
import { Button } from "../components/Button";
import { CopyAge } from "../components/CopyAge";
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

const mostNames = 4;

function whenAndWho(session: Register, zone: string): string {
  return `${dayText(session.date)}, ${hoursText(session, zone)} · ${session.trainerName}`;
}

function notSavedText(names: string[]): string {
  return `Not saved: ${names.length > mostNames ? `${names.length} marks` : names.join(", ")}`;
}

export function SessionDetailScreen(): ReactNode {
  const { sessionId } = useParams<"SessionDetail">();
  const { words, studio, today } = useStudio();
  const register = useRegister({ sessionId });
  const { rows, mark, failedNames, retryFailed } = useMarking(sessionId, register.data?.bookings ?? []);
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
  const failedMarks = failedNames.length > 0 && (
    <Banner
      tone="danger"
      text={notSavedText(failedNames)}
      action={{ label: "Retry", onPress: retryFailed }}
    />
  );
  const markAllButton = expected.length > 1 && (
    <Button
      label={markAll}
      kind={isOnLaterDay ? "secondary" : "primary"}
      icon="check"
      onPress={() => mark(expected, "attended")}
    />
  );

  return (
    <Page
      area={words.Session}
      title={register.data?.serviceName ?? words.Session}
      lead={register.data && whenAndWho(register.data, studio.timeZone)}
      action={isBookable ? book : undefined}
      footer={failedMarks || markAllButton}
      onRefresh={register.refetch}
    >
      <Loaded reading={register}>
        {(session) => (
          <>
            <CopyAge route={attendanceRoutes.getSession} request={{ sessionId }} />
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
