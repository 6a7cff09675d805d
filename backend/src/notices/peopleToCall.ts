import { sql } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import { only } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import { users } from "../db/tables/accounts";
import { clients } from "../db/tables/clients";
import { calls } from "../db/tables/schedule";
import { mailAllowance } from "./mailAllowance";

/** Someone whom a notice cannot reach, for the studio's call list. */
export interface PersonToCall {
  id: string;
  name: string;
  phone: string | null;
}

/** The address on a card that nobody holds. One that has been unlinked from it may be a stranger's. */
export const mailableEmail = sql`case when ${clients.claimable} then ${clients.email} end`;

/**
 * The cards of `draft ("clientId", "byMail")`, each with the address that may be mailed.
 * The day's allowance goes to the oldest cards first, so a preview and its write agree.
 * `limit 1` keeps the planner to the index, as it cannot know how few drafts there are.
 */
export const cardsInReach = sql`
  select card.id, card.name, card.phone, card.user_id, card.search_key,
    case
      when card.user_id is not null then (select email from ${users} where id = card.user_id)
      when wanted.mails > 0 and ${mailAllowance("typed")} >= sum(wanted.mails)
        filter (where card.user_id is null and card.email is not null) over (order by card.seq)
      then card.email
    end as email
  from (select "clientId", count(*) filter (where "byMail") as mails from draft group by 1) as wanted,
    lateral (
      select id, seq, name, phone, user_id, search_key, ${mailableEmail} as email
    from ${clients} where id = wanted."clientId" and studio_id = ${arg("studioId")} limit 1
    ) as card`;

const unreached = sql`reach where user_id is null and email is null`;

/** The call list, from `cardsInReach` under the name `reach`. */
export const cardsToCall = sql`(
  select coalesce(json_agg(json_build_object('id', id, 'name', name, 'phone', phone) order by search_key, id), '[]')
  from ${unreached}
)`;

/** Common table expressions that put each `draft` that `reach` has no way for on the call list. */
export const fillCallList = sql`
  outdated_calls as (delete from ${calls} where studio_id = ${arg("studioId")} and until < ${arg("today")}),
  new_calls as (
    insert into ${calls} (studio_id, client_id, news, until)
    select ${arg("studioId")}, "clientId", title || chr(10) || body, until
    from draft where "clientId" in (select id from ${unreached}) order by position
  )`;

const selectCallList = preparedSql<{ toCall: PersonToCall[] }>(sql`
  with draft as (select unnest(${arg("clientIds")}::uuid[]) as "clientId", true as "byMail"),
    reach as (${cardsInReach})
  select ${cardsToCall} as "toCall"`);

/** Whom a mailed notice to each of these cards would not reach. It sends nothing. */
export async function peopleToCall(
  { db, studio, today }: StudioContext,
  clientIds: string[],
): Promise<PersonToCall[]> {
  if (clientIds.length === 0) return [];
  return only(await selectCallList(db, { studioId: studio.id, today, clientIds })).toCall;
}
