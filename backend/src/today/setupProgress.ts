import type { SetupProgress } from "@studiolo/contract/today/routes";
import { sql, type SQL, type Table } from "drizzle-orm";
import { arg } from "../db/prepared";
import { bookings } from "../db/tables/bookings";
import { clients } from "../db/tables/clients";
import { passTypes } from "../db/tables/passes";
import { sessions } from "../db/tables/schedule";
import { services } from "../db/tables/studios";

const settlingDays = 14;

function studioHas(table: Table, condition: SQL = sql`true`): SQL {
  return sql`exists (select from ${table} where studio_id = ${arg("studioId")} and ${condition})`;
}

const isSettling = sql`${arg("now")}::timestamptz < ${arg("registeredAt")}::timestamptz + make_interval(days => ${settlingDays})`;

/** For a manager, in a studio's first two weeks and for as long as it has scheduled nothing. Null otherwise. */
export const setupProgress = sql<SetupProgress | null>`case
  when ${arg("scopeTrainerId")}::uuid is null and (${isSettling} or not ${studioHas(sessions)})
  then json_build_object(
    'takesAppointments', ${studioHas(services, sql`kind = 'appointment' and not archived`)},
    'hasOwnServices', (select count(*) > 1 from ${services} where studio_id = ${arg("studioId")}),
    'hasSessions', ${studioHas(sessions)},
    'hasBookings', ${studioHas(bookings)},
    'hasClients', ${studioHas(clients, sql`made_by_staff`)},
    'hasPassTypes', ${studioHas(passTypes)}
  ) end`;
