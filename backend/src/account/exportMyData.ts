import { sql } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import { only } from "../db/sqlParts";
import { users } from "../db/tables/accounts";
import { bookings, waitlistEntries } from "../db/tables/bookings";
import { botLinks, bots } from "../db/tables/bots";
import { clients } from "../db/tables/clients";
import { payments } from "../db/tables/money";
import { notices } from "../db/tables/notices";
import { passes } from "../db/tables/passes";
import { sessions } from "../db/tables/schedule";
import { signIns } from "../db/tables/signIn";
import { services, staff, studios } from "../db/tables/studios";
import { exportAccountChats } from "../inbox/accountChats";
import type { Download } from "../platform/http/handlers";
import type { Runtime } from "../platform/runtime";
import { exportAccountReviews } from "../reviews/accountReviews";

const isMine = sql`user_id = ${arg("userId")}`;
const ofMyCards = sql`client_id in (select id from ${clients} where ${isMine})`;
const withSession = sql`
  join ${sessions} on ${sessions.id} = session_id join ${services} on ${services.id} = service_id`;

const profileOf = preparedSql(sql`
  select email, name, phone, lock_enabled as "lockEnabled", created_at as "createdAt"
  from ${users} where id = ${arg("userId")}`);

// What staff were told is left out: it is about other people.
const sections = Object.entries({
  studios: sql`
    select id, name, time_zone as "timeZone", currency from ${studios}
    where id in (select studio_id from ${clients} where ${isMine} union select studio_id from ${staff} where ${isMine})
    order by name`,
  staffRecords: sql`
    select studio_id as "studioId", name, email, role, created_at as "createdAt", removed_at as "removedAt"
    from ${staff} where ${isMine} order by seq`,
  cards: sql`
    select id, studio_id as "studioId", name, phone, email, created_at as "createdAt"
    from ${clients} where ${isMine} order by seq`,
  bookings: sql`
    select ${bookings.id}, client_id as "cardId", name as service, start, ${bookings.status}, ${bookings.price}
    from ${bookings} ${withSession} where ${ofMyCards} order by start`,
  waitlist: sql`
    select client_id as "cardId", name as service, start
    from ${waitlistEntries} ${withSession} where ${ofMyCards} order by start`,
  passes: sql`
    select client_id as "cardId", name, visits, visits_left as "visitsLeft", starts_on as "startsOn",
      expires_at as "expiresAt", price, paid, refunded
    from ${passes} where ${ofMyCards} order by seq`,
  payments: sql`
    select client_id as "cardId", at, amount, method, purpose, voided_at as "voidedAt"
    from ${payments} where ${ofMyCards} order by seq`,
  notices: sql`
    select studio_id as "studioId", at, title, body from ${notices} where ${isMine} and staff_id is null order by seq`,
  botLinks: sql`
    select studio_id as "studioId", platform, chat_id as "chatId"
    from ${botLinks} join ${bots} on ${bots.id} = bot_id where ${isMine}`,
  signIns: sql`select kind, created_at as "createdAt" from ${signIns} where ${isMine} order by created_at`,
}).map(([name, statement]) => ({ name, rowsOf: preparedSql(statement) }));

export async function exportMyData({ db, clock }: Runtime, userId: string): Promise<Download> {
  const data: Record<string, unknown> = {
    exportedAt: clock.now(),
    about: "Amounts are in the smallest unit of the studio's currency, such as cents. Times are in UTC.",
    profile: only(await profileOf(db, { userId })),
  };
  for (const { name, rowsOf } of sections) data[name] = await rowsOf(db, { userId });
  data.chats = await exportAccountChats(db, userId);
  data.reviews = await exportAccountReviews(db, userId);
  return { fileName: "studiolo-my-data.json", body: [JSON.stringify(data, null, 2)] };
}
