import { ordersRoutes } from "@studiolo/contract/orders/routes";
import type { Feature } from "../platform/feature";
import { read, write } from "../platform/http/handlers";
import { checkOrder, checkPendingOrders } from "./checkOrder";
import { findOlderReceipts, findRecentReceipts } from "./findLostReceipts";
import { listOrders } from "./findOrders";
import { placeOrder } from "./placeOrder";
import { submitReceipt } from "./submitReceipt";

export const ordersFeature: Feature = {
  jobs: [checkOrder, checkPendingOrders, findRecentReceipts, findOlderReceipts],
  handlers: [
    write(ordersRoutes.placeOrder, placeOrder),
    write(ordersRoutes.submitReceipt, submitReceipt),
    read(ordersRoutes.listOrders, listOrders),
  ],
};
