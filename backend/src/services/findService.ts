import { found, Refusal } from "@studiolo/contract/Refusal";
import type { Service } from "@studiolo/contract/services/routes";
import { and, eq, getTableColumns } from "drizzle-orm";
import { arg, prepared } from "../db/prepared";
import type { StudioContext } from "../db/studioContext";
import { services } from "../db/tables/studios";

const { seq: _seq, studioId: _studioId, ...columns } = getTableColumns(services);
export const serviceColumns = columns;

const serviceById = prepared((db) =>
  db
    .select(serviceColumns)
    .from(services)
    .where(and(eq(services.id, arg("serviceId")), eq(services.studioId, arg("studioId")))),
);

export async function findService({ db, studio }: StudioContext, serviceId: string): Promise<Service> {
  const [service] = await serviceById(db).execute({ serviceId, studioId: studio.id });
  return found(service, "service");
}

/** A service that can still be scheduled and booked. */
export async function findOfferedService(context: StudioContext, serviceId: string): Promise<Service> {
  const service = await findService(context, serviceId);
  if (service.archived) throw new Refusal("service_archived");
  return service;
}
