import type { Absence, CoverPlan } from "@studiolo/contract/closures/routes";
import { found, Refusal } from "@studiolo/contract/Refusal";
import type { ChangeEffect } from "@studiolo/contract/schedule/shapes";
import { and, eq, gte, isNull, lte } from "drizzle-orm";
import { addTimeOff } from "../availability/addTimeOff";
import type { StudioContext } from "../db/studioContext";
import type { StudioTx } from "../db/studioTransaction";
import { timeOff } from "../db/tables/availability";
import { together } from "../db/together";
import type { StaffActor } from "../platform/actor";
import { cancellationNews, cancelSessions } from "../schedule/cancelSessions";
import { changeNews, type SessionChange } from "../schedule/changeNews";
import { changeSessions } from "../schedule/changeSessions";
import { describeEffect } from "../schedule/describeEffect";
import { clashRefusal, findClashes } from "../schedule/findClashes";
import { findPlaces, type Place } from "../schedule/findPlaces";
import { sessionsWithIds, type StoredSession } from "../schedule/storedSessions";
import { foreseeCalls } from "../schedule/tellPeople";
import { listStaff } from "../staff/listStaff";

interface CheckedCover {
  sessions: StoredSession[];
  places: Place[];
  cancelled: StoredSession[];
  handovers: SessionChange[];
}

async function checkCover(context: StudioContext, { choices }: CoverPlan): Promise<CheckedCover> {
  const substituteFor = new Map(choices.map(({ sessionId, substituteId }) => [sessionId, substituteId]));
  const sessionIds = [...substituteFor.keys()];
  const [sessions, team] = await together(sessionsWithIds(context, { sessionIds }), listStaff(context));
  if (sessions.length < choices.length) throw new Refusal("not_found", { what: context.words.session });
  if (sessions.some(({ status }) => status === "cancelled")) throw new Refusal("session_cancelled");

  const handovers = sessions.flatMap((before) => {
    const substituteId = substituteFor.get(before.id);
    if (!substituteId) return [];
    const { name } = found(
      team.find(({ id }) => id === substituteId),
      context.words.trainer,
    );
    return { before, after: { ...before, trainerId: substituteId, trainerName: name } };
  });
  const wanted = handovers.map(({ after }) => after);
  const [places, clashes] = await together(findPlaces(context, sessions), findClashes(context, wanted));
  if (clashes.size > 0) throw clashRefusal(clashes, 0);

  const cancelled = sessions.filter(({ id }) => !substituteFor.get(id));
  return { sessions, places, cancelled, handovers };
}

/** Keeps new appointments out of these days, unless time off already does. */
async function recordAbsence(tx: StudioTx, actor: StaffActor, absence: Absence): Promise<void> {
  const coversIt = and(
    eq(timeOff.studioId, tx.studio.id),
    eq(timeOff.staffId, absence.staffId),
    lte(timeOff.from, absence.from),
    gte(timeOff.to, absence.to),
    isNull(timeOff.fromTime),
    isNull(timeOff.toTime),
  );
  if ((await tx.db.$count(timeOff, coversIt)) === 0) await addTimeOff(tx, actor, absence);
}

export async function previewCover(context: StudioContext, plan: CoverPlan): Promise<ChangeEffect> {
  const { sessions, places, cancelled, handovers } = await checkCover(context, plan);
  const news = [cancellationNews(context, cancelled, places), changeNews(context, handovers, places)];
  return describeEffect(sessions, places, await foreseeCalls(context, ...news));
}

/** A substitute becomes the session's trainer, and so takes its bookings and its pay. */
export async function arrangeCover(tx: StudioTx, actor: StaffActor, plan: CoverPlan): Promise<ChangeEffect> {
  const { sessions, places, cancelled, handovers } = await checkCover(tx, plan);
  const { callList } = await cancelSessions(tx, actor, cancelled);
  callList.push(...(await changeSessions(tx, actor, { changes: handovers, places })));
  if (plan.absence) await recordAbsence(tx, actor, plan.absence);
  return describeEffect(sessions, places, callList);
}
