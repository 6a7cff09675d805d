import type { WebsiteText } from "@studiolo/contract/site/routes";
import { eq } from "drizzle-orm";
import { arg, prepared } from "../db/prepared";
import { only } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import type { StudioTx } from "../db/studioTransaction";
import { studios } from "../db/tables/studios";
import { websites } from "../db/tables/websites";
import { phoneOrRefuse } from "../platform/phones";

const { tagline, about, address, hours, phone, email, link } = websites;

/** Selects a `WebsiteText`, which is all nulls where a left join finds no row. */
export const websiteColumns = { tagline, about, address, hours, phone, email, link };

const textOfStudio = prepared((db) =>
  db
    .select(websiteColumns)
    .from(studios)
    .leftJoin(websites, eq(websites.studioId, studios.id))
    .where(eq(studios.id, arg("studioId"))),
);

export function onOneLine(postalAddress: string): string {
  return postalAddress.replace(/[\s,]*\n\s*/g, ", ");
}

export async function getWebsite({ db, studio }: StudioContext): Promise<WebsiteText> {
  return only(await textOfStudio(db).execute({ studioId: studio.id }));
}

export async function updateWebsite(tx: StudioTx, changes: Partial<WebsiteText>): Promise<WebsiteText> {
  const values = {
    ...changes,
    studioId: tx.studio.id,
    phone: phoneOrRefuse(changes.phone, tx.studio.country),
  };
  const rows = await tx.db
    .insert(websites)
    .values(values)
    .onConflictDoUpdate({ target: websites.studioId, set: values })
    .returning(websiteColumns);
  return only(rows);
}
