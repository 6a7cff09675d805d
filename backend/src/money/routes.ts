import { moneyRoutes } from "@studiolo/contract/money/routes";
import type { Feature } from "../platform/feature";
import { read, write } from "../platform/http/handlers";
import { getPayment } from "./findPayment";
import { getDues } from "./getDues";
import { getRevenue } from "./getRevenue";
import { listDebtors } from "./listDebtors";
import { listPayments } from "./listPayments";
import { writeOffBalance } from "./openingBalances";
import { refundPayment, refundVisit } from "./refunds";
import { takePayment } from "./takePayment";
import { voidPayment } from "./voidPayment";

export const moneyFeature: Feature = {
  handlers: [
    read(moneyRoutes.getDues, getDues),
    write(moneyRoutes.takePayment, takePayment),
    read(moneyRoutes.listPayments, listPayments),
    read(moneyRoutes.getPayment, (context, actor, { paymentId }) => getPayment(context, actor, paymentId)),
    write(moneyRoutes.voidPayment, voidPayment),
    write(moneyRoutes.refundPayment, refundPayment),
    write(moneyRoutes.refundVisit, refundVisit),
    write(moneyRoutes.writeOffBalance, async (tx, actor, input) => {
      await writeOffBalance(tx, actor, input);
      return {};
    }),
    read(moneyRoutes.getRevenue, (context, _actor, input) => getRevenue(context, input)),
    read(moneyRoutes.listDebtors, (context, _actor, input) => listDebtors(context, input)),
  ],
};
