import { found, Refusal } from "@studiolo/contract/Refusal";
import { addDays, type DayRange } from "@studiolo/contract/time";
import { and, eq, sql } from "drizzle-orm";
import { arg } from "../db/prepared";
import { isOneOf } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { closures, sessions } from "../db/tables/schedule";
import { services } from "../db/tables/studios";
import type { StaffActor } from "../platform/actor";
import { findClashes } from "../schedule/findClashes";
import { reportToStaff } from "../schedule/reportToStaff";
import { storedSessionsWhere } from "../schedule/storedSessions";
import { sessionText } from "../sessions/findSession";

// An appointment is nothing without its booking, so it stays cancelled.
const sessionsLostToClosure = storedSessionsWhere(sql`
  ${sessions.date} between ${arg("from")} and ${arg("to")} and ${sessions.start} > ${arg("now")}
  and ${sessions.cancelledByClosure} and not ${sessions.isAppointment} and not ${services.archived}`);

async function restoreSessions(tx: StudioTx, actor: StaffActor, range: DayRange): Promise<number> {
  const lost = await sessionsLostToClosure(tx, range);
  const clashes = await findClashes(tx, lost);
  const restored = lost.filter((session) => !clashes.has(session));
  await tx.db
    .update(sessions)
    .set({ status: "scheduled", cancelledByClosure: false, revision: sql`${sessions.revision} + 1` })
    .where(
      isOneOf(
        sessions.id,
        restored.map(({ id }) => id),
      ),
    );
  reportToStaff(
    tx,
    actor,
    {},
    {
      happened: "Back on, as the studio is open after all",
      sessions: restored,
      describe: (session) => sessionText(tx, session),
    },
  );
  return restored.length;
}

/** Days that have passed stay closed. Bookings stay cancelled and passes keep their days, as people were told. */
export async function reopenStudio(
  tx: StudioTx,
  actor: StaffActor,
  closureId: string,
): Promise<{ restored: number }> {
  const isThisClosure = and(eq(closures.id, closureId), eq(closures.studioId, tx.studio.id));
  const [row] = await tx.db.select().from(closures).where(isThisClosure);
  const closure = found(row, "closure");
  if (closure.to < tx.today) throw new Refusal("closure_is_over");

  if (closure.from < tx.today) {
    await tx.db
      .update(closures)
      .set({ to: addDays(tx.today, -1) })
      .where(isThisClosure);
  } else {
    await tx.db.delete(closures).where(isThisClosure);
  }
  return { restored: await restoreSessions(tx, actor, closure) };
}
