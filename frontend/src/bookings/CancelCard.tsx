import { isBeforeCancelDeadline } from "@studiolo/contract/bookings/deadlines";
import type { MyBooking } from "@studiolo/contract/bookings/myBooking";
import { deadlineText } from "@studiolo/contract/bookings/wording";
import { useState, type ReactNode } from "react";
import { isFailure } from "../api/failure";
import { Banner } from "../components/Banner";
import { Card } from "../components/Card";
import { askFirst, showToast } from "../components/overlays/overlayState";
import { Text } from "../components/Text";
import { CommitButton } from "../myBookings/CommitButton";
import { useSayCannotCome, useWithdrawCannotCome } from "../regulars/api";
import { useNow } from "../store/hooks";
import { useUpdateBooking } from "./api";

function askToCancel(): Promise<boolean> {
  return askFirst({
    title: "Cancel this booking?",
    text: "Someone else may get the place at once.",
    confirmLabel: "Cancel booking",
    keepLabel: "Keep booking",
    isDestructive: true,
  });
}

/** Cancelling, its refusal after the deadline, and the way on from that refusal. */
export function CancelCard({ booking }: { booking: MyBooking }): ReactNode {
  const { session, studio } = booking;
  const now = useNow();
  const updateBooking = useUpdateBooking();
  const sayCannotCome = useSayCannotCome();
  const withdrawCannotCome = useWithdrawCannotCome();
  const [refusal, setRefusal] = useState<string>();
  const request = { bookingId: booking.id, studioId: studio.id, as: "client" } as const;

  async function cancel(): Promise<void> {
    // Past the deadline there is nothing to ask, and the server's clock has the last word.
    const isInTime = isBeforeCancelDeadline(session.start, studio.cancelHours, now);
    if (isInTime && !(await askToCancel())) return;
    try {
      await updateBooking({ ...request, status: "cancelled" });
      showToast("Booking cancelled");
    } catch (error) {
      if (!isFailure(error) || error.code !== "cancel_too_late") throw error;
      setRefusal(error.message);
    }
  }

  if (booking.cannotCome) {
    return (
      <Card>
        <Banner text="The studio knows that you can't come. They will decide whether the visit counts." />
        <CommitButton
          label="I can come after all"
          kind="secondary"
          onPress={() => withdrawCannotCome(request).then(() => setRefusal(undefined))}
        />
      </Card>
    );
  }
  if (refusal) {
    return (
      <Card>
        <Banner tone="danger" text={refusal} />
        <CommitButton label="Tell the studio I can't come" onPress={() => sayCannotCome(request)} />
      </Card>
    );
  }
  return (
    <Card>
      <Text ink="second">{deadlineText(session.start, studio, now)}</Text>
      <CommitButton label="Cancel booking" kind="danger" onPress={cancel} />
    </Card>
  );
}
