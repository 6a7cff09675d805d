import type { Repeat } from "@studiolo/contract/schedule/repeatDays";
import type { CreatedSessions } from "@studiolo/contract/schedule/routes";
import type { NewSession, Session } from "@studiolo/contract/schedule/shapes";
import { sql } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import { only, selectList } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { series, sessions } from "../db/tables/schedule";
import type { Actor } from "../platform/actor";
import { sessionText } from "../sessions/findSession";
import { sessionColumns } from "../sessions/sessionColumns";
import { planNewSessions } from "./planNewSessions";
import { reportToStaff, type Cause } from "./reportToStaff";

const insertSessions = preparedSql<Session>(sql`
  insert into ${sessions} (studio_id, service_id, trainer_id, series_id, date, start, ends_at, duration_min, capacity)
  select ${arg("studioId")}, ${arg("serviceId")}, "trainerId", ${arg("seriesId")}, date, start,
    start + make_interval(mins => "durationMin"), "durationMin", ${arg("capacity")}
  from json_to_recordset(${arg("placements")})
    as placement("trainerId" uuid, date date, start timestamptz, "durationMin" int)
  returning ${selectList(sessionColumns)}`);

async function startSeries(tx: StudioTx, repeat: Repeat): Promise<string> {
  const values = { ...repeat, studioId: tx.studio.id };
  return only(await tx.db.insert(series).values(values).returning({ id: series.id })).id;
}

export async function createSessions(
  tx: StudioTx,
  actor: Actor,
  input: NewSession & Cause,
): Promise<CreatedSessions> {
  const { serviceName, placements, skipped, capped } = await planNewSessions(tx, input);
  const items = await insertSessions(tx.db, {
    ...input,
    studioId: tx.studio.id,
    seriesId: input.repeat ? await startSeries(tx, input.repeat) : null,
    placements: JSON.stringify(placements),
  });
  reportToStaff(tx, actor, input, {
    happened: "Scheduled",
    sessions: items,
    describe: ({ start }) => sessionText(tx, { serviceName, start }),
  });
  return { items, capped, skipped };
}
