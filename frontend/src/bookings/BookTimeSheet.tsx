import type { FreeTime } from "@studiolo/contract/appointments/routes";
import type { Service } from "@studiolo/contract/services/routes";
import { toInstant, type WallTime } from "@studiolo/contract/time";
import { durationText, momentText } from "@studiolo/contract/wording";
import { useState, type ReactNode } from "react";
import { refusalDetails } from "../api/failure";
import { useBookAppointment } from "../appointments/api";
import { NearestTimes } from "../appointments/NearestTimes";
import type { TimeChoice } from "../appointments/TimePicker";
import { Column } from "../components/layout";
import { Sheet } from "../components/overlays/Sheet";
import { WhoIsItFor, type Attendee } from "../families/WhoIsItFor";
import { CommitButton } from "../myBookings/CommitButton";
import { DeadlineNote } from "../myBookings/DeadlineNote";
import { useStaff } from "../staff/api";
import { useStudio } from "../store/hooks";
import { OfferFacts } from "./OfferFacts";
import { useShowNewBooking } from "./useShowNewBooking";

interface BookTimeSheetProps {
  service: Service;
  choice: TimeChoice & { time: WallTime };
  /** A choice without a time closes the sheet. */
  onChange(choice: TimeChoice): void;
}

export function BookTimeSheet({ service, choice, onChange }: BookTimeSheetProps): ReactNode {
  const { studio } = useStudio();
  const bookAppointment = useBookAppointment();
  const showNewBooking = useShowNewBooking();
  const [nearest, setNearest] = useState<FreeTime[]>();
  const { trainerId, date, time } = choice;
  const master = useStaff({}).data?.items.find(({ id }) => id === trainerId);
  const start = toInstant(date, time, studio.timeZone);
  const when = momentText(start, studio.timeZone);
  const close = (): void => onChange({ trainerId, date });

  async function book(attendee: Attendee): Promise<void> {
    try {
      const made = await bookAppointment({ ...choice, serviceId: service.id, clientId: attendee.id });
      close();
      showNewBooking(made);
    } catch (error) {
      const lostRace = refusalDetails(error, "time_not_free");
      if (!lostRace) throw error;
      setNearest(lostRace.nearest);
    }
  }

  function chooseInstead(free: FreeTime): void {
    setNearest(undefined);
    onChange({ ...free, trainerId });
  }

  return (
    <Sheet title={service.name} lead={`${when} · ${durationText(service.durationMin)}`} onClose={close}>
      <OfferFacts serviceId={service.id} trainerName={master?.name ?? "Anyone who is free"} />
      <WhoIsItFor>
        {(attendee) =>
          nearest ? (
            <NearestTimes times={nearest} onChoose={chooseInstead} />
          ) : (
            <Column>
              <DeadlineNote start={start} studio={studio} />
              <CommitButton label={`Book ${when}`} onPress={() => book(attendee)} />
            </Column>
          )
        }
      </WhoIsItFor>
    </Sheet>
  );
}
