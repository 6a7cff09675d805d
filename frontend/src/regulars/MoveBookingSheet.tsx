import type { Booking } from "@studiolo/contract/bookings/routes";
import { momentText } from "@studiolo/contract/wording";
import { useState, type ReactNode } from "react";
import { Button } from "../components/Button";
import { Fact } from "../components/Fact";
import { Column } from "../components/layout";
import { Loaded } from "../components/Loaded";
import { showToast } from "../components/overlays/overlayState";
import { Sheet } from "../components/overlays/Sheet";
import { Text } from "../components/Text";
import { CommitButton } from "../myBookings/CommitButton";
import { DeadlineNote } from "../myBookings/DeadlineNote";
import { useServices } from "../services/api";
import { useStudio } from "../store/hooks";
import { useMoveBooking } from "./api";
import { NewTimePicker, type NewTime, type PresentSession, type TimeSearch } from "./NewTimePicker";

interface MoveBookingSheetProps {
  bookingId: string;
  clientName: string;
  session: PresentSession;
  onClose(): void;
  onMoved?(booking: Booking): void;
}

export function MoveBookingSheet({
  bookingId,
  clientName,
  session,
  onClose,
  onMoved,
}: MoveBookingSheetProps): ReactNode {
  const { studio, role, money } = useStudio();
  const services = useServices({});
  const moveBooking = useMoveBooking();
  const [search, setSearch] = useState<TimeSearch>(session);
  const [newTime, setNewTime] = useState<NewTime>();
  const otherService = services.data?.items.find(
    ({ id }) => id === search.serviceId && id !== session.serviceId,
  );

  async function move({ target, start }: NewTime): Promise<void> {
    const moved = await moveBooking({ bookingId, ...target });
    onClose();
    showToast(`Moved to ${momentText(start, studio.timeZone)}`);
    onMoved?.(moved);
  }

  return (
    <Sheet title="Move booking" lead={`For ${clientName}`} onClose={onClose}>
      {newTime ? (
        <Column>
          <Text ink="second">The present place is given up. Any payment moves with the booking.</Text>
          {otherService && <Fact label={otherService.name} value={money(otherService.price)} />}
          {role === "client" && <DeadlineNote start={newTime.start} studio={studio} />}
          <CommitButton
            label={`Move to ${momentText(newTime.start, studio.timeZone)}`}
            onPress={() => move(newTime)}
          />
          <Button label="Choose another time" kind="quiet" onPress={() => setNewTime(undefined)} />
        </Column>
      ) : (
        <Loaded reading={services}>
          {({ items }) => (
            <NewTimePicker
              from={session}
              services={items.filter((service) => !service.archived)}
              search={search}
              onSearch={setSearch}
              onChoose={setNewTime}
            />
          )}
        </Loaded>
      )}
    </Sheet>
  );
}
