import type { Booking } from "@studiolo/contract/bookings/routes";
import type { ReactNode } from "react";
import { RefundVisitSheet } from "../money/RefundVisitSheet";
import { TakePaymentSheet } from "../money/TakePaymentSheet";
import { replaceWith } from "../navigation/goTo";
import { SellPassSheet } from "../passes/SellPassSheet";
import { EnrolmentSheet } from "../regulars/EnrolmentSheet";
import { MoveBookingSheet } from "../regulars/MoveBookingSheet";
import { BookingMenuSheet, type BookingSheetProps } from "./BookingMenuSheet";
import type { BookingTask } from "./bookingTask";
import { ChangePriceSheet } from "./ChangePriceSheet";
import { ChoosePassSheet } from "./ChoosePassSheet";

export function BookingTaskSheet({ task, ...props }: BookingSheetProps & { task: BookingTask }): ReactNode {
  const { session, row, openTask, onClose } = props;

  // Visits are deducted at marking, so one that is marked already does not take a new pass by itself.
  function offerPassForThisVisit(): void {
    if (row.status === "attended" && row.bill.due > 0 && row.bill.paid === 0) openTask(row.id, "pass");
  }

  // A moved appointment leaves only a cancelled session behind.
  function followAppointment({ sessionId }: Booking): void {
    if (session.isAppointment) replaceWith("SessionDetail", { sessionId });
  }

  switch (task) {
    case "menu":
      return <BookingMenuSheet {...props} />;
    case "payment":
      return <TakePaymentSheet clientId={row.clientId} bookingId={row.id} onClose={onClose} />;
    case "pass":
      return <ChoosePassSheet row={row} onClose={onClose} />;
    case "sale":
      return (
        <SellPassSheet
          clientId={row.clientId}
          clientName={row.name}
          onClose={onClose}
          onSold={offerPassForThisVisit}
        />
      );
    case "price":
      return <ChangePriceSheet row={row} onClose={onClose} />;
    case "refund":
      return (
        <RefundVisitSheet bookingId={row.id} amount={row.bill.toRefund} lead={row.name} onClose={onClose} />
      );
    case "move":
      return (
        <MoveBookingSheet
          bookingId={row.id}
          clientName={row.name}
          session={session}
          onClose={onClose}
          onMoved={followAppointment}
        />
      );
    case "enrol":
      return (
        <EnrolmentSheet
          sessionId={session.id}
          clientId={row.clientId}
          clientName={row.name}
          onClose={onClose}
        />
      );
  }
}
