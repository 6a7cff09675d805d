import type { MyWaitlistEntry } from "@studiolo/contract/bookings/myBooking";
import { limits } from "@studiolo/contract/limits";
import type { List } from "@studiolo/contract/values";
import { sql } from "drizzle-orm";
import { preparedSql } from "../db/prepared";
import { selectList } from "../db/sqlParts";
import { waitlistEntries } from "../db/tables/bookings";
import { sessions } from "../db/tables/schedule";
import type { Runtime } from "../platform/runtime";
import { isHeld, myPlaceColumns, withCardAndSession, type Holder } from "./myPlaceSql";
import { entryColumns, isEntryOpen } from "./waitlistSql";

const openEntries = preparedSql<MyWaitlistEntry>(sql`
  select ${selectList({ ...entryColumns, ...myPlaceColumns })}
  from ${withCardAndSession(waitlistEntries)}
  where ${isHeld} and ${isEntryOpen}
  order by ${sessions.start}, ${waitlistEntries.seq}
  limit ${limits.pageRows}`);

export async function listMyWaitlist({ db, clock }: Runtime, holder: Holder): Promise<List<MyWaitlistEntry>> {
  return { items: await openEntries(db, { ...holder, now: clock.now() }) };
}
