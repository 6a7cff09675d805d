import type { ReactNode } from "react";
import { RefundVisitSheet } from "../money/RefundVisitSheet";
import { TakePaymentSheet } from "../money/TakePaymentSheet";
import { SellPassSheet } from "../passes/SellPassSheet";
import { EnrolmentSheet } from "../regulars/EnrolmentSheet";
import { MoveBookingSheet } from "../regulars/MoveBookingSheet";
import { BookingMenuSheet, type BookingSheetProps } from "./BookingMenuSheet";
import type { BookingTask } from "./bookingTask";
import { ChangePriceSheet } from "./ChangePriceSheet";
import { ChoosePassSheet } from "./ChoosePassSheet";

export function BookingTaskSheet({ task, ...props }: BookingSheetProps & { task: BookingTask }): ReactNode {
  const { session, row, onClose } = props;
  switch (task) {
    case "menu":
      return <BookingMenuSheet {...props} />;
    case "payment":
      return <TakePaymentSheet clientId={row.clientId} bookingId={row.id} onClose={onClose} />;
    case "pass":
      return <ChoosePassSheet row={row} onClose={onClose} />;
    case "sale":
      return <SellPassSheet clientId={row.clientId} onClose={onClose} />;
    case "price":
      return <ChangePriceSheet row={row} onClose={onClose} />;
    case "refund":
      return <RefundVisitSheet bookingId={row.id} amount={row.bill.toRefund} onClose={onClose} />;
    case "move":
      return (
        <MoveBookingSheet bookingId={row.id} clientName={row.name} session={session} onClose={onClose} />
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
