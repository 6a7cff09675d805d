import type { MoveTarget } from "@studiolo/contract/regulars/routes";
import type { ListedSession } from "@studiolo/contract/schedule/shapes";
import type { Service } from "@studiolo/contract/services/routes";
import { toInstant, type Instant } from "@studiolo/contract/time";
import type { ReactNode } from "react";
import { TimePicker, type TimeChoice } from "../appointments/TimePicker";
import { FieldFrame } from "../components/forms/FieldFrame";
import { SelectBox } from "../components/forms/SelectBox";
import { RowList } from "../components/ListRow";
import { useStudio } from "../store/hooks";
import { OpenSessionRow } from "./OpenSessionRow";
import { SessionsByDay } from "./SessionsByDay";

export type PresentSession = Pick<ListedSession, "id" | "serviceId" | "trainerId" | "date" | "isAppointment">;
export type TimeSearch = Omit<TimeChoice, "time"> & { serviceId: string };

export interface NewTime {
  target: MoveTarget;
  start: Instant;
}

interface NewTimePickerProps {
  from: PresentSession;
  services: Service[];
  search: TimeSearch;
  onSearch(search: TimeSearch): void;
  onChoose(newTime: NewTime): void;
}

/** The sessions or free times to which a booking can move. */
export function NewTimePicker({ from, services, search, onSearch, onChoose }: NewTimePickerProps): ReactNode {
  const { timeZone } = useStudio().studio;
  const { serviceId } = search;
  const service = services.find(({ id }) => id === serviceId);
  // A session that staff scheduled is an ordinary one, whatever its service.
  const isByFreeTime =
    service?.kind === "appointment" && (from.isAppointment || serviceId !== from.serviceId);

  function chooseTime({ trainerId, date, time }: TimeChoice): void {
    onSearch({ serviceId, trainerId, date });
    if (!time) return;
    onChoose({
      target: { appointment: { serviceId, trainerId, date, time } },
      start: toInstant(date, time, timeZone),
    });
  }

  function sessionRow(session: ListedSession): ReactNode {
    const { id, start, freePlaces } = session;
    if (id === from.id) return <OpenSessionRow key={id} session={session} standing="Booked now" />;
    const choose = (): void => onChoose({ target: { sessionId: id }, start });
    return <OpenSessionRow key={id} session={session} onPress={freePlaces > 0 ? choose : undefined} />;
  }

  return (
    <>
      {services.some(({ id }) => id !== from.serviceId) && (
        <FieldFrame label="Service">
          <SelectBox
            spoken="Service"
            options={services.map(({ id, name }) => ({ value: id, label: name }))}
            value={serviceId}
            onChange={(chosenId) => onSearch({ serviceId: chosenId, date: search.date })}
          />
        </FieldFrame>
      )}
      {isByFreeTime ? (
        <TimePicker
          service={service}
          value={search}
          onChange={chooseTime}
          exceptSessionId={from.isAppointment ? from.id : undefined}
        />
      ) : (
        <SessionsByDay
          serviceId={serviceId}
          date={search.date}
          onDateChange={(date) => onSearch({ ...search, date })}
        >
          {(sessions) => <RowList>{sessions.map(sessionRow)}</RowList>}
        </SessionsByDay>
      )}
    </>
  );
}
