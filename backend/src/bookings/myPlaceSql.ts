import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { arg } from "../db/prepared";
import { isoText, selectList } from "../db/sqlParts";
import type { bookings, waitlistEntries } from "../db/tables/bookings";
import { clients } from "../db/tables/clients";
import { sessions } from "../db/tables/schedule";
import { services, staff, studios } from "../db/tables/studios";
import type { Caller } from "../platform/actor";
import { sessionColumns } from "../sessions/sessionColumns";
import { studioBriefColumns } from "../studios/describeStudio";

/** The values of `isHeld`. */
export type Holder = Pick<Caller, "userId" | "onlyStudioId">;

export const isHeld = sql`${clients.userId} = ${arg("userId")}
  and (${arg("onlyStudioId")}::uuid is null or ${clients.studioId} = ${arg("onlyStudioId")})`;

function asObject(columns: Record<string, SQLWrapper>): SQL {
  return sql`(select to_json(fields) from (select ${selectList(columns)}) as fields)`;
}

const { capacity: _capacity, freePlaces: _freePlaces, ...timeAndKind } = sessionColumns;

/** Selects a `MyPlace` from `withCardAndSession`. */
export const myPlaceColumns = {
  clientName: clients.name,
  isForFamily: sql`exists (
    select from ${clients} as held
    where held.user_id = ${clients.userId} and held.studio_id = ${clients.studioId}
      and (held.id <> ${clients.id} or held.relation = 'family')
  )`,
  session: asObject({
    ...timeAndKind,
    start: isoText(sessions.start),
    revision: sessions.revision,
    serviceName: services.name,
    colour: services.colour,
    trainerName: staff.name,
  }),
  studio: asObject(studioBriefColumns),
};

export function withCardAndSession(places: typeof bookings | typeof waitlistEntries): SQL {
  return sql`${places}
    join ${clients} on ${clients.id} = ${places.clientId}
    join ${sessions} on ${sessions.id} = ${places.sessionId}
    join ${services} on ${services.id} = ${sessions.serviceId}
    join ${staff} on ${staff.id} = ${sessions.trainerId}
    join ${studios} on ${studios.id} = ${clients.studioId}`;
}
