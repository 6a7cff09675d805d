import { cardNumberTitle, listTitles, unlimitedVisits } from "@studiolo/contract/imports/listTitles";
import { sql } from "drizzle-orm";
import { arg } from "../db/prepared";
import type { StudioContext } from "../db/studioContext";
import { allDebtors } from "../money/balances";
import { isLivePass } from "../passes/passColumns";
import type { Sheet } from "../platform/csv";
import { moneyCell, sheetPages } from "./sheetPages";

interface Row {
  name: string;
  phone: string | null;
  email: string | null;
  note: string;
  pass: string | null;
  visitsLeft: number | null;
  expires: string | null;
  debt: number | null;
  number: number;
}

// A card has a row for each live pass. Its debt stands on the first, so that the column can be summed.
const query = sql`
  select clients.name, phone, email, note, passes.name as pass, visits_left as "visitsLeft", expires_at as expires,
    case when row_number() over (partition by clients.seq order by passes.seq) = 1 then owed.debt end as debt,
    dense_rank() over (order by clients.seq) as number
  from clients
  left join passes on passes.client_id = clients.id and ${isLivePass}
  left join (${allDebtors}) as owed (client_id, debt) on owed.client_id = clients.id
  where clients.studio_id = ${arg("studioId")}
  order by clients.seq, passes.seq`;

export function clientsSheet(context: StudioContext): Sheet {
  return {
    name: "clients",
    titles: [...listTitles, cardNumberTitle],
    pages: sheetPages<Row>(context, query, (row) => [
      row.name,
      row.phone,
      row.email,
      row.note,
      row.pass,
      row.pass && (row.visitsLeft ?? unlimitedVisits),
      row.expires,
      row.debt && moneyCell(context, row.debt),
      row.number,
    ]),
  };
}
