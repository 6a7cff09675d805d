import type { Order } from "@studiolo/contract/orders/routes";
import { useEffect, useEffectEvent, useState } from "react";
import { isFailure } from "../api/failure";
import type { PaymentSheet } from "../device/paymentSheet";
import { useStudio } from "../store/hooks";
import { useOrders, usePlaceOrder, useSubmitReceipt } from "./api";

/** `unsent` means that the receipt has not reached the server yet. */
export type Stage = "confirming" | "slow" | "unsent" | "paid" | "declined" | "mismatch";

interface Wish {
  typeId: string;
  clientId?: string;
}

interface PaidOrder {
  studioId: string;
  orderId: string;
  receipt: string;
}

export interface Purchase {
  /** Null while the client is choosing. */
  stage: Stage | null;
  order: Order | undefined;
  buy(wish: Wish): Promise<void>;
  startOver(): void;
}

const askAgainMs = 4000;

function verdictOf(order: Order | undefined): Stage | null {
  return !order || order.status === "open" || order.status === "pending" ? null : order.status;
}

export function usePurchase(paymentSheet: PaymentSheet): Purchase {
  const studioId = useStudio().studio.id;
  const placeOrder = usePlaceOrder();
  const submitReceipt = useSubmitReceipt();
  const orders = useOrders({});
  const [paid, setPaid] = useState<PaidOrder | null>(null);
  const [progress, setProgress] = useState<Stage | null>(null);
  const order = orders.data?.items.find(({ id }) => id === paid?.orderId);
  const verdict = verdictOf(order);

  const deliver = useEffectEvent(async (receipt: PaidOrder, afterwards: Stage) => {
    try {
      await submitReceipt(receipt);
      await orders.refetch();
      setProgress((present) => present && afterwards);
    } catch (error) {
      if (!isFailure(error)) throw error;
      if (error.code === "invalid" || error.code === "not_found") {
        // The server will never take it, so asking again is of no use.
        setPaid(null);
        setProgress("mismatch");
        return;
      }
      setProgress((present) => present && (order ? "slow" : "unsent"));
    }
  });

  function follow(receipt: PaidOrder | null): void {
    setPaid(receipt);
    setProgress(receipt && "confirming");
  }

  // Handing the receipt in again has the server ask the provider again.
  useEffect(() => {
    if (!paid || verdict) return;
    const first = setTimeout(() => deliver(paid, "confirming"));
    const later = setInterval(() => deliver(paid, "slow"), askAgainMs);
    return () => {
      clearTimeout(first);
      clearInterval(later);
    };
  }, [paid, verdict]);

  async function buy(wish: Wish): Promise<void> {
    const { id: orderId, name: title, price: amount, currency } = await placeOrder(wish);
    const outcome = await paymentSheet.present({ studioId, orderId, title, amount, currency });
    if (outcome.status === "declined") setProgress("declined");
    if (outcome.status === "submitted") follow({ studioId, orderId, receipt: outcome.receipt });
  }

  return { stage: verdict ?? progress, order, buy, startOver: () => follow(null) };
}
