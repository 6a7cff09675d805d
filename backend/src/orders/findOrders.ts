import type { Order } from "@studiolo/contract/orders/routes";
import type { List } from "@studiolo/contract/values";
import { and, desc, eq, ne, sql } from "drizzle-orm";
import { arg, prepared } from "../db/prepared";
import type { StudioContext } from "../db/studioContext";
import { clients } from "../db/tables/clients";
import { orders } from "../db/tables/passes";
import type { Actor } from "../platform/actor";

const { id, clientId, name, price, currency, status, passId } = orders;

/** Selects an `Order`. */
export const orderColumns = { id, clientId, name, price, currency, status, passId };

const isOwnOrder = sql`${orders.clientId} in (
  select id from ${clients} where user_id = ${arg("userId")} and studio_id = ${arg("studioId")})`;

const submittedOrders = prepared((db) =>
  db
    .select(orderColumns)
    .from(orders)
    .where(and(isOwnOrder, ne(orders.status, "open")))
    .orderBy(desc(orders.seq))
    .limit(20),
);

export const ownOrder = prepared((db) =>
  db
    .select({ order: orderColumns, receipt: orders.receipt })
    .from(orders)
    .where(and(eq(orders.id, arg("orderId")), isOwnOrder)),
);

export async function listOrders({ db, studio }: StudioContext, { userId }: Actor): Promise<List<Order>> {
  return { items: await submittedOrders(db).execute({ userId, studioId: studio.id }) };
}
