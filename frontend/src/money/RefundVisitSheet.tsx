import type { ReactNode } from "react";
import { useRefundVisit } from "./api";
import { RefundSheet } from "./RefundSheet";

interface RefundVisitSheetProps {
  bookingId: string;
  amount: number;
  /** Whose visit it is, or which. */
  lead: string;
  onClose(): void;
}

export function RefundVisitSheet({ bookingId, amount, ...sheet }: RefundVisitSheetProps): ReactNode {
  const refundVisit = useRefundVisit();
  return (
    <RefundSheet
      {...sheet}
      title="Refund a booking"
      suggested={amount}
      suggestedReason="No longer due"
      onRefund={(request) => refundVisit({ ...request, bookingId })}
    />
  );
}
