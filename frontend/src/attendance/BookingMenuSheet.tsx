import { isMarked, type Register, type RegisterRow } from "@studiolo/contract/attendance/register";
import { billText } from "@studiolo/contract/money/wording";
import type { ReactNode } from "react";
import { useUpdateBooking } from "../bookings/api";
import { startCall } from "../cards/CallButton";
import { phoneText } from "../cards/phoneText";
import { Banner } from "../components/Banner";
import { Button } from "../components/Button";
import { ListRow, RowList } from "../components/ListRow";
import { askFirst, showToast } from "../components/overlays/overlayState";
import { Sheet } from "../components/overlays/Sheet";
import { goTo } from "../navigation/goTo";
import { useStudio } from "../store/hooks";
import type { OpenTask } from "./bookingTask";
import type { Mark } from "./useMarking";

export interface BookingSheetProps {
  session: Register;
  row: RegisterRow;
  mark: Mark;
  openTask: OpenTask;
  onClose(): void;
}

function effectsOfCancelling(session: Register, row: RegisterRow): string {
  const effects = [
    session.waitlist?.length ? "The place is offered to the waitlist." : "The place becomes free.",
    row.passId !== null && "The visit goes back on the pass.",
    row.bill.paid > 0 && "What was paid shows as to refund.",
  ];
  return effects.filter(Boolean).join(" ");
}

export function BookingMenuSheet({ session, row, mark, openTask, onClose }: BookingSheetProps): ReactNode {
  const { role, studio, money } = useStudio();
  const updateBooking = useUpdateBooking();
  const { id: bookingId, clientId, phone, bill } = row;
  const isManager = role === "manager";

  function afterClosing(action: () => unknown): () => unknown {
    return () => {
      onClose();
      return action();
    };
  }

  async function cancel(): Promise<void> {
    const isSure = await askFirst({
      title: `Cancel the booking of ${row.name}?`,
      text: effectsOfCancelling(session, row),
      confirmLabel: "Cancel booking",
      keepLabel: "Keep it",
      isDestructive: true,
    });
    if (!isSure) return;
    await updateBooking({ bookingId, status: "cancelled" });
    onClose();
    showToast("Booking cancelled");
  }

  return (
    <Sheet title={row.name} lead={billText(bill, studio.currency) || undefined} onClose={onClose}>
      {row.note !== "" && <Banner tone="neutral" icon="file-text" text={row.note} />}
      <RowList>
        <ListRow
          icon="user"
          title="Open card"
          onPress={afterClosing(() => goTo("ClientCard", { clientId }))}
        />
        {phone !== null && (
          <ListRow icon="phone" title="Call" detail={phoneText(phone)} onPress={() => startCall(phone)} />
        )}
        {isMarked(row) && (
          <ListRow
            icon="rotate-ccw"
            title="Remove the mark"
            onPress={afterClosing(() => mark([row], "confirmed"))}
          />
        )}
        <ListRow icon="credit-card" title="Choose the pass" onPress={() => openTask(bookingId, "pass")} />
        {isManager && (
          <ListRow icon="plus-square" title="Sell a pass" onPress={() => openTask(bookingId, "sale")} />
        )}
        {isManager && (
          <ListRow
            icon="tag"
            title="Change price"
            detail={money(row.price)}
            onPress={() => openTask(bookingId, "price")}
          />
        )}
        {isManager && bill.toRefund > 0 && (
          <ListRow
            icon="corner-up-left"
            title={`Refund ${money(bill.toRefund)}`}
            onPress={() => openTask(bookingId, "refund")}
          />
        )}
        {!isMarked(row) && (
          <ListRow
            icon="corner-up-right"
            title="Move to another time"
            onPress={() => openTask(bookingId, "move")}
          />
        )}
        {session.seriesId !== null && (
          <ListRow
            icon="repeat"
            title="Rest of the series"
            detail="Enrol or leave"
            onPress={() => openTask(bookingId, "enrol")}
          />
        )}
      </RowList>
      <Button label="Cancel booking" kind="danger" onPress={cancel} />
    </Sheet>
  );
}
