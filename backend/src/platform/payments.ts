export type ReceiptCheck =
  /** `orderId`, `amount` and `currency` are those that the provider holds for the charge. */
  | { status: "paid"; chargeId: string; orderId: string; amount: number; currency: string }
  | { status: "pending" }
  /** Also for a receipt that the provider does not know, or that paid another studio. */
  | { status: "declined" };

/** The server's half of a payment provider: it asks the provider what a receipt is really worth. */
export interface PaymentVerifier {
  /** Rejects when the provider does not answer in time. The order then stays pending. */
  checkReceipt(studioId: string, receipt: string): Promise<ReceiptCheck>;
  /** The receipt of a charge that names the order and has not failed, or null. */
  findReceipt(studioId: string, orderId: string): Promise<string | null>;
}
