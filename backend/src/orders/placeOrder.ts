import type { Order } from "@studiolo/contract/orders/routes";
import { Refusal } from "@studiolo/contract/Refusal";
import { sql } from "drizzle-orm";
import { cardToServe } from "../cards/findCard";
import { makeId } from "../db/columns";
import { arg, namedStatement } from "../db/prepared";
import type { StudioTx } from "../db/studioTransaction";
import { orders } from "../db/tables/passes";
import { findOfferedType } from "../passes/passTypes";
import type { Actor } from "../platform/actor";

const insertOrder = namedStatement(sql`
  insert into ${orders}
    (id, studio_id, client_id, type_id, name, visits, valid_days, service_ids, price, currency, status, created_at)
  values (${arg("id")}, ${arg("studioId")}, ${arg("clientId")}, ${arg("typeId")}, ${arg("name")}, ${arg("visits")},
    ${arg("validDays")}, ${arg("serviceIds")}, ${arg("price")}, ${arg("currency")}, ${arg("status")}, ${arg("now")})`);

/** Fixes the terms and the price that a receipt has to match. */
export async function placeOrder(
  tx: StudioTx,
  actor: Actor,
  { typeId, clientId }: { typeId: string; clientId?: string },
): Promise<Order> {
  const { id: studioId, currency, onlinePayment } = tx.studio;
  const { name, price, visits, validDays, serviceIds } = await findOfferedType(tx, typeId);
  if (!onlinePayment || !tx.runtime.payments) throw new Refusal("online_payment_off");
  // A free pass is the studio's to give.
  if (price === 0) throw new Refusal("pass_not_sold_online");

  const card = await cardToServe(tx, actor, clientId);
  const order: Order = {
    id: makeId(),
    clientId: card.id,
    name,
    price,
    currency,
    status: "open",
    passId: null,
  };
  tx.send(insertOrder({ studioId, typeId, visits, validDays, serviceIds, now: tx.now, ...order }));
  return order;
}
