import type { Role } from "@studiolo/contract/route";
import type { Service } from "@studiolo/contract/services/routes";
import type { List } from "@studiolo/contract/values";
import { eq } from "drizzle-orm";
import { arg, prepared } from "../db/prepared";
import type { StudioContext } from "../db/studioContext";
import { services } from "../db/tables/studios";
import { serviceColumns } from "./findService";

const studioServices = prepared((db) =>
  db
    .select(serviceColumns)
    .from(services)
    .where(eq(services.studioId, arg("studioId")))
    .orderBy(services.seq),
);

export async function listServices(
  { db, studio }: StudioContext,
  { role }: { role: Role },
): Promise<List<Service>> {
  const items = await studioServices(db).execute({ studioId: studio.id });
  return { items: role === "client" ? items.filter((service) => !service.archived) : items };
}
