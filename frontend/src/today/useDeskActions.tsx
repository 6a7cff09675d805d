import type { WaitingLine } from "@studiolo/contract/today/waiting";
import { countText } from "@studiolo/contract/wording";
import { useState, type ReactNode } from "react";
import { useMarkBookings } from "../attendance/api";
import { showToast } from "../components/overlays/overlayState";
import { RefundVisitSheet } from "../money/RefundVisitSheet";
import { TakePaymentSheet } from "../money/TakePaymentSheet";
import { SellPassSheet } from "../passes/SellPassSheet";

export interface DeskActions {
  confirm(bookingIds: string[]): Promise<void>;
  takePayment(line: WaitingLine<"unpaid">): void;
  refund(line: WaitingLine<"refunds">): void;
  sellPass(line: WaitingLine<"ending">): void;
  /** The screen draws it, so that it stays open when its line leaves the list. */
  sheet: ReactNode;
}

export function useDeskActions(): DeskActions {
  const markBookings = useMarkBookings();
  const [sheet, setSheet] = useState<ReactNode>(null);
  const close = (): void => setSheet(null);
  return {
    sheet,
    async confirm(bookingIds) {
      await markBookings({
        marks: bookingIds.map((bookingId) => ({ bookingId, status: "confirmed", onlyFrom: ["pending"] })),
      });
      showToast(`${countText(bookingIds.length, "booking")} confirmed`);
    },
    takePayment: ({ clientId }) => setSheet(<TakePaymentSheet clientId={clientId} onClose={close} />),
    refund: ({ bookingId, amount, name }) =>
      setSheet(<RefundVisitSheet bookingId={bookingId} amount={amount} lead={name} onClose={close} />),
    sellPass: ({ clientId, name }) =>
      setSheet(<SellPassSheet clientId={clientId} clientName={name} onClose={close} />),
  };
}
