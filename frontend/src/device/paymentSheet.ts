import type { ComponentType } from "react";

export interface PaymentRequest {
  studioId: string;
  orderId: string;
  title: string;
  amount: number;
  currency: string;
}

export type PaymentOutcome = { status: "submitted"; receipt: string } | { status: "declined" | "dismissed" };

/** The app's half of a payment provider. Only the server's check of the receipt issues a pass. */
export interface PaymentSheet {
  present(request: PaymentRequest): Promise<PaymentOutcome>;
  /** Mounted with the Buy a pass screen, for a provider whose sheet needs a place in the view tree. */
  Host?: ComponentType;
}
