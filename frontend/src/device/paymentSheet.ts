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
}
