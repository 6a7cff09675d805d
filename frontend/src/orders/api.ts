import { ordersRoutes } from "@studiolo/contract/orders/routes";
import { defineRead } from "../api/defineRead";
import { defineWrite } from "../api/defineWrite";

export const useOrders = defineRead(ordersRoutes.listOrders);
export const usePlaceOrder = defineWrite(ordersRoutes.placeOrder);
export const useSubmitReceipt = defineWrite(ordersRoutes.submitReceipt, { isQuiet: true });
