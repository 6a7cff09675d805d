import type { CardDetails } from "@studiolo/contract/clients/card";
import type { Pass } from "@studiolo/contract/passes/shapes";
import { sql, type SQL } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import { bookingsThenSessions } from "../attendance/bookingsThenSessions";
import { cardDetailColumns } from "../cards/cardDetails";
import { isCardInScope, isUnscoped } from "../cards/cardScope";
import { listText, objectText } from "../db/JsonText";
import { arg } from "../db/prepared";
import { isoText } from "../db/sqlParts";
import { clients } from "../db/tables/clients";
import { passes } from "../db/tables/passes";
import { services, staff } from "../db/tables/studios";
import { passDue, wholeDebtOf } from "../money/balances";
import { liveFirst, passColumns } from "../passes/passColumns";
import type { StoredPass } from "../passes/standing";
import { historyText } from "./historyLines";

export type FamilyPass = StoredPass & { seq: number };

/** A card, with the bookings and passes of its whole family, as relatives draw on shared passes. */
export interface StoredFile {
  details: CardDetails;
  owes: boolean;
  familyIds: string[];
  history: string;
  passes: FamilyPass[];
  /** These three hold what the history names. */
  trainers: { id: string; name: string }[];
  services: { id: string; name: string; colour: number }[];
  usedPasses: Pick<Pass, "id" | "name" | "visitsLeft">[];
}

const detailsText = objectText(
  { ...cardDetailColumns, createdAt: isoText(clients.createdAt) },
  { id: "quoted", createdAt: "quoted", archived: "boolean", isLinked: "boolean" },
);

const passText = objectText(
  {
    ...passColumns,
    due: sql`case when ${isUnscoped} then ${passDue} else 0 end`,
    seq: passes.seq,
  },
  {
    id: "quoted",
    clientId: "quoted",
    startsOn: "quoted",
    expiresAt: "quoted",
    due: "number",
    seq: "number",
    freezes: "json",
  },
);

function namesOf(table: PgTable, ids: SQL, more: Record<string, SQL> = {}): SQL {
  const named = objectText({ id: sql`id`, name: sql`name`, ...more }, { id: "quoted" });
  return sql`(select ${listText(named)} from ${table} where id = any(${ids}))`;
}

const fileText = objectText(
  {
    details: detailsText,
    owes: sql`${wholeDebtOf(clients.id)} > 0`,
    familyIds: sql`family_ids`,
    history: sql`lines`,
    passes: sql`(
      select ${listText(passText, liveFirst(sql`${arg("today")}::date`))}
      from ${passes} where client_id = any(family_ids))`,
    trainers: namesOf(staff, sql`trainer_ids`),
    services: namesOf(services, sql`service_ids`, { colour: sql`colour` }),
    usedPasses: namesOf(passes, sql`pass_ids`, { visitsLeft: sql`visits_left` }),
  } satisfies Record<keyof StoredFile, SQL>,
  {
    details: "json",
    owes: "boolean",
    history: "quoted",
    passes: "json",
    trainers: "json",
    services: "json",
    usedPasses: "json",
  },
);

/** Selects a `StoredFile` as the text `file`. Takes `clientId`, `today` and the `sessionScope`. */
export function cardFileStatement({ isTrainer }: { isTrainer: boolean }): SQL {
  return sql`
    select ${fileText} as file
    from (
      select *, id || array(
        select id from ${clients} as relative where user_id = ${clients.userId} and studio_id = ${clients.studioId}
      ) as family_ids
      from ${clients}
      where id = ${arg("clientId")} and studio_id = ${arg("studioId")} and ${isTrainer ? isCardInScope : sql`true`}
      offset 0
    ) as ${clients}, lateral (
      select ${historyText} as lines,
        array_agg(trainer_id) as trainer_ids, array_agg(service_id) as service_ids, array_agg(pass_id) as pass_ids
      from ${bookingsThenSessions} where client_id = any(family_ids)
    ) as history`;
}
