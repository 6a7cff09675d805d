import { Refusal } from "@studiolo/contract/Refusal";
import type { NewService, Service } from "@studiolo/contract/services/routes";
import { serviceColourCount } from "@studiolo/contract/tokens";
import { and, eq } from "drizzle-orm";
import { isOneOf, only } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { services, staff } from "../db/tables/studios";
import { findService, serviceColumns } from "./findService";

async function checkStaffIds(tx: StudioTx, staffIds: string[] = []): Promise<void> {
  if (staffIds.length === 0) return;
  const known = await tx.db.$count(staff, and(eq(staff.studioId, tx.studio.id), isOneOf(staff.id, staffIds)));
  if (known !== new Set(staffIds).size) throw new Refusal("not_found", { what: tx.words.trainer });
}

export async function createService(tx: StudioTx, input: NewService): Promise<Service> {
  await checkStaffIds(tx, input.staffIds);
  const colour = (await tx.db.$count(services, eq(services.studioId, tx.studio.id))) % serviceColourCount;
  const values = { colour, ...input, studioId: tx.studio.id };
  return only(await tx.db.insert(services).values(values).returning(serviceColumns));
}

/** Sessions and bookings keep the length, capacity and price that they were made with. */
export async function updateService(
  tx: StudioTx,
  serviceId: string,
  changes: Partial<NewService>,
): Promise<Service> {
  const values = { ...(await findService(tx, serviceId)), ...changes };
  await checkStaffIds(tx, changes.staffIds);
  return only(
    await tx.db.update(services).set(values).where(eq(services.id, serviceId)).returning(serviceColumns),
  );
}
