import type { Closure, ClosureEffect, NewClosure } from "@studiolo/contract/closures/routes";
import { groupBy } from "@studiolo/contract/groupBy";
import type { DayRange } from "@studiolo/contract/time";
import { and, eq, sql } from "drizzle-orm";
import { arg } from "../db/prepared";
import { only } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import type { StudioTx } from "../db/studioTransaction";
import { closures, sessions } from "../db/tables/schedule";
import { notifyClients } from "../notices/notify";
import { applyClosureExtension, previewClosureExtension } from "../passes/closureExtension";
import type { StaffActor } from "../platform/actor";
import { cancelSessions, previewCancellation } from "../schedule/cancelSessions";
import { isMarked, storedSessionsWhere } from "../schedule/storedSessions";
import { closureNotice, describePasses, withHolders } from "./closureNews";
import { closureColumns } from "./listClosures";

// Closing at noon must not undo the morning, whose registers may still be unmarked.
const tookPlace = sql`(${sessions.start} <= ${arg("now")} and (${sessions.date} = ${arg("today")} or ${isMarked}))`;

const sessionsToCancel = storedSessionsWhere(sql`
  ${sessions.date} between ${arg("from")} and ${arg("to")} and ${sessions.status} = 'scheduled' and not ${tookPlace}`);

/** Closing the same days again keeps one closure. */
async function saveClosure(tx: StudioTx, { from, to, note, extendPasses }: NewClosure): Promise<Closure> {
  const studioId = tx.studio.id;
  const [repeated] = await tx.db
    .update(closures)
    .set({ note: note || undefined, extendPasses: sql`${closures.extendPasses} or ${extendPasses}` })
    .where(and(eq(closures.studioId, studioId), eq(closures.from, from), eq(closures.to, to)))
    .returning(closureColumns);
  const values = { studioId, from, to, note, extendPasses, createdAt: tx.now };
  return repeated ?? only(await tx.db.insert(closures).values(values).returning(closureColumns));
}

export async function previewClosure(context: StudioContext, range: DayRange): Promise<ClosureEffect> {
  const effect = await previewCancellation(context, await sessionsToCancel(context, range));
  const held = await withHolders(context, await previewClosureExtension(context, range));
  return { ...effect, passes: describePasses(held) };
}

export async function closeStudio(
  tx: StudioTx,
  actor: StaffActor,
  input: NewClosure,
): Promise<Closure & ClosureEffect> {
  const closure = await saveClosure(tx, input);
  const held = await withHolders(tx, input.extendPasses ? await applyClosureExtension(tx, actor, input) : []);

  const passesOf = groupBy(held, ({ card }) => card.person);
  const told = new Set<string>();
  const effect = await cancelSessions(tx, actor, await sessionsToCancel(tx, input), {
    note: input.note,
    closureNotice({ person, list }) {
      told.add(person);
      return closureNotice(input, passesOf.get(person), list);
    },
  });

  const otherHolders = [...passesOf].filter(([person]) => !told.has(person));
  notifyClients(
    tx,
    otherHolders.map(([, own]) => ({ ...closureNotice(input, own), clientId: own[0].card.clientId })),
  );
  return { ...closure, ...effect, passes: describePasses(held) };
}
