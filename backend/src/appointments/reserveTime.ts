import type { NewAppointment } from "@studiolo/contract/appointments/routes";
import { Refusal } from "@studiolo/contract/Refusal";
import { addMinutes, toInstant } from "@studiolo/contract/time";
import { ClockDay } from "../availability/ClockDay";
import type { Diary } from "../availability/diary";
import { minuteOf, subtractSpans } from "../availability/spans";
import { arg, prepared } from "../db/prepared";
import { only } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { sessions } from "../db/tables/schedule";
import type { Actor } from "../platform/actor";
import type { PricedSession } from "../sessions/findSession";
import { sessionColumns } from "../sessions/sessionColumns";
import { loadOffer, type Offer } from "./loadOffer";
import { nearestFreeTimes } from "./nearestFreeTimes";
import { offeredTimes } from "./offeredTimes";

const insertAppointment = prepared((db) =>
  db
    .insert(sessions)
    .values({
      studioId: arg("studioId"),
      serviceId: arg("serviceId"),
      trainerId: arg("trainerId"),
      date: arg("date"),
      start: arg("start"),
      endsAt: arg("endsAt"),
      durationMin: arg("durationMin"),
      capacity: 1,
      isAppointment: true,
    })
    .returning(sessionColumns),
);

function unbookedMinutes({ busy }: Diary, day: ClockDay): number {
  const unbooked = subtractSpans(day.span({ from: "00:00", to: "24:00" }), busy);
  return unbooked.reduce((sum, { start, end }) => sum + end - start, 0);
}

/** Of those who are free at the time, the one with the least booked that day. */
function chooseMaster(
  tx: StudioTx,
  actor: Actor,
  { service, diaries }: Offer,
  { date, time, anyStart }: NewAppointment,
): Diary | undefined {
  const day = new ClockDay(date, tx.studio.timeZone);
  // A trainer may enter a walk-in who has sat down already, but past days change pay and are a manager's.
  const mayPickAnyStart = actor.role === "manager" || (actor.role === "trainer" && date >= tx.today);
  const allowedTimes = (diary: Diary): string[] =>
    anyStart && mayPickAnyStart
      ? offeredTimes(diary, day, { ...service, stepMin: 1 }, -Infinity)
      : offeredTimes(diary, day, service, minuteOf(tx.now));
  return diaries
    .filter((diary) => allowedTimes(diary).includes(time))
    .sort((one, other) => unbookedMinutes(other, day) - unbookedMinutes(one, day))[0];
}

/** Makes an appointment's one-place session at a free time. The caller books the place. */
export async function reserveTime(tx: StudioTx, actor: Actor, wish: NewAppointment): Promise<PricedSession> {
  const { serviceId, trainerId, date, time } = wish;
  const offer = await loadOffer(tx, actor, { serviceId, trainerId, from: date, to: date });
  if (trainerId && offer.diaries.length === 0) throw new Refusal("service_not_offered_by");
  const master = chooseMaster(tx, actor, offer, wish);
  if (!master) throw new Refusal("time_not_free", { nearest: await nearestFreeTimes(tx, actor, wish) });

  const { name, durationMin, price } = offer.service;
  const start = toInstant(date, time, tx.studio.timeZone);
  const rows = await insertAppointment(tx.db).execute({
    studioId: tx.studio.id,
    serviceId,
    trainerId: master.staffId,
    date,
    start,
    endsAt: addMinutes(start, durationMin),
    durationMin,
  });
  return { ...only(rows), serviceName: name, price };
}
