export type ReceiptCheck =
  | { status: "paid"; chargeId: string; orderId: string; amount: number; currency: string }
  | { status: "pending" }
  | { status: "declined" };

/** The server's half of a payment provider: it asks the provider what a receipt is really worth. */
export interface PaymentVerifier {
  checkReceipt(studioId: string, receipt: string): Promise<ReceiptCheck>;
}
