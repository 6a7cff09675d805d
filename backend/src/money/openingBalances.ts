import { moneyText } from "@studiolo/contract/currency";
import { found } from "@studiolo/contract/Refusal";
import { and, eq, sql } from "drizzle-orm";
import { logChanges } from "../db/logChanges";
import type { StudioTx } from "../db/studioTransaction";
import { openingBalances } from "../db/tables/money";
import type { StaffActor } from "../platform/actor";
import { refreshHolders } from "./refreshHolders";

export async function addOpeningBalances(
  tx: StudioTx,
  owed: { id: string; clientId: string; amount: number }[],
): Promise<void> {
  if (owed.length === 0) return;
  await tx.db.execute(sql`
    insert into ${openingBalances} (id, studio_id, client_id, price, date)
    select id, ${tx.studio.id}, "clientId", amount, ${tx.today}
    from json_to_recordset(${JSON.stringify(owed)}) as owed(id uuid, "clientId" uuid, amount int)`);
}

export async function writeOffBalance(
  tx: StudioTx,
  actor: StaffActor,
  { balanceId, reason }: { balanceId: string; reason: string },
): Promise<void> {
  const isThisOne = and(eq(openingBalances.id, balanceId), eq(openingBalances.studioId, tx.studio.id));
  const [row] = await tx.db.select().from(openingBalances).where(isThisOne);
  const { clientId, price, paid, waived } = found(row, "balance");
  const unpaid = price - paid - waived;
  if (unpaid <= 0) return;

  await tx.db
    .update(openingBalances)
    .set({ price: price - unpaid })
    .where(isThisOne);
  const summary = `Wrote off ${moneyText(unpaid, tx.studio.currency)} of the opening balance: ${reason}`;
  logChanges(tx, actor, [{ about: "client", aboutId: clientId, clientId, summary }]);
  refreshHolders(tx, [clientId]);
}
