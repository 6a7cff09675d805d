import { useState, type ReactNode } from "react";
import { Banner } from "../components/Banner";
import { Button } from "../components/Button";
import { Column } from "../components/layout";
import { showToast } from "../components/overlays/overlayState";
import { useAppServices } from "../device/services";
import { useAppDispatch } from "../store/hooks";
import { addEvents, type CalendarHint } from "./addEvents";
import { useDownloadEvent } from "./api";

/** On a phone it makes the event, once however often it is pressed. A browser gets an `.ics` file. */
export function AddToCalendar({ booking }: { booking: { id: string; studioId: string } }): ReactNode {
  const dispatch = useAppDispatch();
  const { calendar } = useAppServices();
  const downloadEvent = useDownloadEvent();
  const [hint, setHint] = useState<CalendarHint>();

  async function add(): Promise<void> {
    if (!calendar) return downloadEvent({ studioId: booking.studioId, bookingId: booking.id, as: "client" });
    const obstacle = await dispatch(addEvents([booking.id]));
    setHint(obstacle);
    if (!obstacle) showToast("In your calendar, with an alert an hour before");
  }

  return (
    <Column gap="tight">
      <Button label="Add to calendar" icon="calendar" kind="secondary" onPress={add} />
      {hint && <Banner {...hint} icon="calendar" />}
    </Column>
  );
}
