import type { Booking } from "@studiolo/contract/bookings/routes";
import type { MoveTarget } from "@studiolo/contract/regulars/routes";
import type { ListedSession } from "@studiolo/contract/schedule/shapes";
import { dayText, momentText } from "@studiolo/contract/wording";
import { useState, type ReactNode } from "react";
import { TimePicker, type TimeChoice } from "../appointments/TimePicker";
import { FieldFrame } from "../components/forms/FieldFrame";
import { SelectBox } from "../components/forms/SelectBox";
import { RowList } from "../components/ListRow";
import { Loaded } from "../components/Loaded";
import { askFirst, showToast } from "../components/overlays/overlayState";
import { Sheet } from "../components/overlays/Sheet";
import { CommitButton } from "../myBookings/CommitButton";
import { useServices } from "../services/api";
import { useStudio } from "../store/hooks";
import { useMoveBooking } from "./api";
import { OpenSessionRow } from "./OpenSessionRow";
import { SessionsByDay } from "./SessionsByDay";

interface MoveBookingSheetProps {
  bookingId: string;
  clientName: string;
  session: Pick<ListedSession, "id" | "serviceId" | "trainerId" | "date" | "isAppointment">;
  onClose(): void;
  onMoved?(booking: Booking): void;
}

interface TargetProps {
  from: MoveBookingSheetProps["session"];
  onMove(target: MoveTarget, when: string): Promise<void>;
}

function ToSession({ from, serviceId, onMove }: TargetProps & { serviceId: string }): ReactNode {
  const { timeZone } = useStudio().studio;
  const [date, setDate] = useState(from.date);

  async function choose(session: ListedSession): Promise<void> {
    const when = momentText(session.start, timeZone);
    const isSure = await askFirst({
      title: `Move to ${when}?`,
      text: "The present place is given up. Any payment moves with the booking.",
      confirmLabel: "Move booking",
    });
    if (isSure) await onMove({ sessionId: session.id }, when);
  }

  return (
    <SessionsByDay serviceId={serviceId} date={date} onDateChange={setDate}>
      {(sessions) => (
        <RowList>
          {sessions.map((session) => (
            <OpenSessionRow
              key={session.id}
              session={session}
              standing={session.id === from.id ? "Booked now" : undefined}
              onPress={session.id !== from.id && session.freePlaces > 0 ? () => choose(session) : undefined}
            />
          ))}
        </RowList>
      )}
    </SessionsByDay>
  );
}

function ToFreeTime({
  from,
  service,
  onMove,
}: TargetProps & { service: { id: string; staffIds: string[] } }): ReactNode {
  const trainerId = service.id === from.serviceId ? from.trainerId : undefined;
  const [choice, setChoice] = useState<TimeChoice>({ trainerId, date: from.date });
  const { date, time } = choice;
  const when = `${dayText(date)}, ${time}`;
  return (
    <>
      <TimePicker
        service={service}
        value={choice}
        onChange={setChoice}
        exceptSessionId={from.isAppointment ? from.id : undefined}
      />
      {time !== undefined && (
        <CommitButton
          label={`Move to ${when}`}
          onPress={() => onMove({ appointment: { ...choice, time, serviceId: service.id } }, when)}
        />
      )}
    </>
  );
}

export function MoveBookingSheet({
  bookingId,
  clientName,
  session,
  onClose,
  onMoved,
}: MoveBookingSheetProps): ReactNode {
  const { money } = useStudio();
  const moveBooking = useMoveBooking();
  const [serviceId, setServiceId] = useState(session.serviceId);
  const isSameService = serviceId === session.serviceId;

  async function move(target: MoveTarget, when: string): Promise<void> {
    const moved = await moveBooking({ bookingId, ...target });
    onClose();
    showToast(`Moved to ${when}`);
    onMoved?.(moved);
  }

  return (
    <Sheet title="Move booking" lead={`Choose the new time for ${clientName}.`} onClose={onClose}>
      <Loaded reading={useServices({})}>
        {({ items }) => {
          const offered = items.filter((service) => !service.archived);
          const service = offered.find(({ id }) => id === serviceId);
          // A session that staff scheduled is an ordinary one, whatever its service.
          const isByFreeTime = service?.kind === "appointment" && (session.isAppointment || !isSameService);
          return (
            <>
              {offered.some(({ id }) => id !== session.serviceId) && (
                <FieldFrame
                  label="Service"
                  hint={service && !isSameService ? `The price becomes ${money(service.price)}.` : undefined}
                >
                  <SelectBox
                    spoken="Service"
                    options={offered.map(({ id, name }) => ({ value: id, label: name }))}
                    value={serviceId}
                    onChange={setServiceId}
                  />
                </FieldFrame>
              )}
              {isByFreeTime ? (
                <ToFreeTime key={serviceId} from={session} service={service} onMove={move} />
              ) : (
                <ToSession from={session} serviceId={serviceId} onMove={move} />
              )}
            </>
          );
        }}
      </Loaded>
    </Sheet>
  );
}
