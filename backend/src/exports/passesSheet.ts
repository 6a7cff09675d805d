import { unlimitedVisits } from "@studiolo/contract/imports/listTitles";
import { capitalised } from "@studiolo/contract/wording";
import { sql } from "drizzle-orm";
import { arg } from "../db/prepared";
import { selectList } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import { passColumns } from "../passes/passColumns";
import { standingOn, type StoredPass } from "../passes/standing";
import type { Sheet } from "../platform/csv";
import { moneyCell, sheetPages } from "./sheetPages";

const query = sql`
  select ${selectList(passColumns)}, passes.price, clients.name as holder
  from passes join clients on clients.id = passes.client_id
  where passes.studio_id = ${arg("studioId")}
  order by passes.seq`;

export function passesSheet(context: StudioContext): Sheet {
  return {
    name: "passes",
    titles: [
      context.words.Client,
      "Pass",
      "Status",
      "Visits",
      "Visits left",
      "Starts",
      "Expires",
      "Price",
      "Still due",
    ],
    pages: sheetPages<StoredPass & { price: number; holder: string }>(context, query, (pass) => [
      pass.holder,
      pass.name,
      pass.refunded ? "Refunded" : capitalised(standingOn(context.today, pass).status),
      pass.visits ?? unlimitedVisits,
      pass.visitsLeft ?? unlimitedVisits,
      pass.startsOn,
      pass.expiresAt,
      moneyCell(context, pass.price),
      moneyCell(context, pass.due),
    ]),
  };
}
