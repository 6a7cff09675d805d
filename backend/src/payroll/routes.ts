import { payrollRoutes } from "@studiolo/contract/payroll/routes";
import { trainerScope } from "../platform/actor";
import type { Feature } from "../platform/feature";
import { read, write } from "../platform/http/handlers";
import { getPayStatement } from "./getPayStatement";
import { listPayroll } from "./listPayroll";
import { addPayEntry, removePayEntry } from "./payEntries";
import { addPayout, undoPayout } from "./payouts";
import { addRate, removeRate } from "./rates";

export const payrollFeature: Feature = {
  handlers: [
    read(payrollRoutes.listPayroll, async (context, actor, { month }) => ({
      items: await listPayroll(context, month, trainerScope(actor)),
    })),
    read(payrollRoutes.getPayStatement, getPayStatement),
    write(payrollRoutes.addRate, addRate),
    write(payrollRoutes.removeRate, async (tx, actor, { rateId }) => {
      await removeRate(tx, actor, rateId);
      return {};
    }),
    write(payrollRoutes.addPayEntry, addPayEntry),
    write(payrollRoutes.removePayEntry, async (tx, actor, { entryId }) => {
      await removePayEntry(tx, actor, entryId);
      return {};
    }),
    write(payrollRoutes.addPayout, addPayout),
    write(payrollRoutes.undoPayout, (tx, actor, { payoutId }) => undoPayout(tx, actor, payoutId)),
  ],
};
