import type { NewPassType, PassTypeChanges } from "@studiolo/contract/passes/routes";
import type { PassType } from "@studiolo/contract/passes/shapes";
import { found, Refusal } from "@studiolo/contract/Refusal";
import type { Role } from "@studiolo/contract/route";
import type { List } from "@studiolo/contract/values";
import { and, eq, getTableColumns, sql, type SQL } from "drizzle-orm";
import { arg, prepared, preparedSql } from "../db/prepared";
import { isOneOf, only } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import type { StudioTx } from "../db/studioTransaction";
import { orders, passes, passTypes } from "../db/tables/passes";
import { services } from "../db/tables/studios";

const { seq: _seq, studioId: _studioId, ...typeColumns } = getTableColumns(passTypes);

/** Clients are offered no pass whose services are all archived. */
export const isTypeOffered = sql<boolean>`(not archived and (
  service_ids = '{}' or exists (select from ${services} where id = any(service_ids) and not archived)
))`;

const studioTypes = prepared((db) =>
  db
    .select({ type: typeColumns, isOffered: isTypeOffered })
    .from(passTypes)
    .where(eq(passTypes.studioId, arg("studioId")))
    .orderBy(passTypes.seq),
);

const typeById = prepared((db) =>
  db
    .select({ type: typeColumns, isOffered: isTypeOffered })
    .from(passTypes)
    .where(and(eq(passTypes.id, arg("typeId")), eq(passTypes.studioId, arg("studioId")))),
);

export async function listPassTypes(
  context: StudioContext,
  { role }: { role: Role },
): Promise<List<PassType>> {
  const rows = await studioTypes(context.db).execute({ studioId: context.studio.id });
  return { items: rows.filter(({ isOffered }) => role !== "client" || isOffered).map(({ type }) => type) };
}

async function findPassType(
  { db, studio }: StudioContext,
  typeId: string,
): Promise<{ type: PassType; isOffered: boolean }> {
  const [row] = await typeById(db).execute({ typeId, studioId: studio.id });
  return found(row, "pass type");
}

export async function findOfferedType(context: StudioContext, typeId: string): Promise<PassType> {
  const { type, isOffered } = await findPassType(context, typeId);
  if (!isOffered) throw new Refusal("pass_type_archived");
  return type;
}

/** The desk may sell more than is offered, as an archived service keeps the sessions that it has. */
export async function findTypeOnSale(context: StudioContext, typeId: string): Promise<PassType> {
  const { type } = await findPassType(context, typeId);
  if (type.archived) throw new Refusal("pass_type_archived");
  return type;
}

async function checkServiceIds({ db, studio }: StudioTx, serviceIds: string[] = []): Promise<void> {
  if (serviceIds.length === 0) return;
  const areOurs = and(eq(services.studioId, studio.id), isOneOf(services.id, serviceIds));
  const known = await db.$count(services, areOurs);
  if (known !== new Set(serviceIds).size) throw new Refusal("not_found", { what: "service" });
}

export async function createPassType(tx: StudioTx, input: NewPassType): Promise<PassType> {
  await checkServiceIds(tx, input.serviceIds);
  const values = { ...input, studioId: tx.studio.id };
  return only(await tx.db.insert(passTypes).values(values).returning(typeColumns));
}

export async function updatePassType(
  tx: StudioTx,
  typeId: string,
  changes: PassTypeChanges,
): Promise<PassType> {
  const values = { ...(await findPassType(tx, typeId)).type, ...changes };
  await checkServiceIds(tx, changes.serviceIds);
  const rows = await tx.db
    .update(passTypes)
    .set(values)
    .where(eq(passTypes.id, typeId))
    .returning(typeColumns);
  return only(rows);
}

const usesIn = (table: typeof passes | typeof orders): SQL =>
  sql`select from ${table} where studio_id = ${arg("studioId")} and type_id = ${arg("typeId")}`;

const archiveOrDelete = preparedSql<{ archived: boolean }>(sql`
  with outcome as (select exists (${usesIn(passes)}) or exists (${usesIn(orders)}) as archived),
  kept as (update ${passTypes} set archived = true where id = ${arg("typeId")} and (table outcome)),
  deleted as (delete from ${passTypes} where id = ${arg("typeId")} and not (table outcome))
  table outcome`);

/** A type that has been sold or ordered is archived, never deleted. */
export async function removePassType(tx: StudioTx, typeId: string): Promise<{ archived: boolean }> {
  await findPassType(tx, typeId);
  return only(await archiveOrDelete(tx.db, { studioId: tx.studio.id, typeId }));
}
