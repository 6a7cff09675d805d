import { z } from "zod";
import { clientsOnly, route } from "../route";
import { id, listOf, longText } from "../values";

/** `mismatch` means that the receipt was real, but not for this order and its price. */
export const orderStatuses = ["open", "pending", "paid", "declined", "mismatch"] as const;

const order = z.object({
  id,
  clientId: id,
  name: z.string(),
  price: z.int(),
  currency: z.string(),
  status: z.enum(orderStatuses),
  /** Set once it is paid. */
  passId: id.nullable(),
});
export type Order = z.infer<typeof order>;

export const ordersRoutes = {
  placeOrder: route({
    method: "POST",
    path: "/studios/:studioId/orders",
    summary: "Order a pass at the studio's price; for the caller's own card without clientId",
    access: clientsOnly,
    input: z.object({ typeId: id, clientId: id.optional() }),
    output: order,
    status: 201,
    topics: [],
  }),
  submitReceipt: route({
    method: "POST",
    path: "/studios/:studioId/orders/:orderId/receipt",
    summary:
      "Hand in the payment provider's receipt, which the server then checks; again to have it rechecked",
    access: clientsOnly,
    input: z.object({ receipt: longText.min(1, "Send the provider's receipt") }),
    output: order,
    status: 202,
    topics: [],
  }),
  listOrders: route({
    method: "GET",
    path: "/studios/:studioId/orders",
    summary: "The caller's last 20 orders that have a receipt",
    access: clientsOnly,
    output: listOf(order),
    topics: ["passes"],
  }),
};
