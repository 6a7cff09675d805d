import type { BookingStatus } from "@studiolo/contract/bookings/routes";
import { sql } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import { isOneOf, only, selectList } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import { bookings } from "../db/tables/bookings";
import { passes } from "../db/tables/passes";
import { sessions } from "../db/tables/schedule";
import { Wallet, type CoverPass, type Visit } from "./cover";
import { bookingsWithSessions, coverPassesJson, paysInMoney, visitColumns } from "./coverSql";
import { hasVisits, isPassOf } from "./passColumns";

export interface BookedVisit extends Visit {
  status: BookingStatus;
  trainerId: string;
  passId: string | null;
  paysInMoney: boolean;
}

export interface VisitsWithWallet {
  visits: BookedVisit[];
  wallet: Wallet;
}

const { status, passId } = bookings;
const columns = selectList({ ...visitColumns, status, passId, trainerId: sessions.trainerId, paysInMoney });

const couldCoverOrIsChosen = sql`${isPassOf(sql`array(select "clientId" from visit)`)} and (
  (${hasVisits} and ${passes.expiresAt} >= (select min(date) from visit)) or ${passes.id} = ${arg("chosenId")})`;

const visitsAndPasses = preparedSql<{ visits: BookedVisit[]; passes: CoverPass[] }>(sql`
  with visit as (
    select ${columns} from ${bookingsWithSessions}
    where ${isOneOf(bookings.id, arg("bookingIds"))} and ${bookings.studioId} = ${arg("studioId")}
    order by ${sessions.start}, ${bookings.seq}
  )
  select (select coalesce(json_agg(visit), '[]') from visit) as visits,
    ${coverPassesJson(couldCoverOrIsChosen)} as passes`);

/** The bookings in the order of their start, with the passes that could pay for them. */
export async function loadVisits(
  { db, studio }: StudioContext,
  bookingIds: string[],
  chosenId?: string | null,
): Promise<VisitsWithWallet> {
  const loaded = only(await visitsAndPasses(db, { studioId: studio.id, bookingIds, chosenId }));
  return { visits: loaded.visits, wallet: new Wallet(loaded.passes) };
}
