import type { NewAppointment } from "@studiolo/contract/appointments/routes";
import { Refusal } from "@studiolo/contract/Refusal";
import { addMinutes, toInstant } from "@studiolo/contract/time";
import { sql } from "drizzle-orm";
import { ClockDay } from "../availability/ClockDay";
import type { Diary } from "../availability/diary";
import { minuteOf, subtractSpans } from "../availability/spans";
import { makeId } from "../db/columns";
import { arg, namedStatement } from "../db/prepared";
import type { StudioTx } from "../db/studioTransaction";
import { sessions } from "../db/tables/schedule";
import type { Actor } from "../platform/actor";
import type { PricedSession } from "../sessions/findSession";
import { loadOffer, type Offer } from "./loadOffer";
import { nearestFreeTimes } from "./nearestFreeTimes";
import { offeredTimes } from "./offeredTimes";

const insertAppointment = namedStatement(sql`
  insert into ${sessions}
    (id, studio_id, service_id, trainer_id, date, start, ends_at, duration_min, capacity, is_appointment)
  values (${arg("id")}, ${arg("studioId")}, ${arg("serviceId")}, ${arg("trainerId")}, ${arg("date")},
    ${arg("start")}, ${arg("endsAt")}, ${arg("durationMin")}, ${arg("capacity")}, ${arg("isAppointment")})`);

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
export async function reserveTime(
  tx: StudioTx,
  actor: Actor,
  wish: NewAppointment,
): Promise<PricedSession & { hasKeptVisits: boolean }> {
  const { serviceId, trainerId, date, time } = wish;
  const start = toInstant(date, time, tx.studio.timeZone);
  const offer = await loadOffer(tx, actor, { serviceId, trainerId, from: date, to: date, start });
  if (trainerId && offer.diaries.length === 0) throw new Refusal("service_not_offered_by");
  const master = chooseMaster(tx, actor, offer, wish);
  if (!master) throw new Refusal("time_not_free", { nearest: await nearestFreeTimes(tx, actor, wish) });

  const { name, durationMin, price } = offer.service;
  const session: PricedSession = {
    id: makeId(),
    serviceId,
    serviceName: name,
    price,
    trainerId: master.staffId,
    date,
    start,
    durationMin,
    capacity: 1,
    freePlaces: 1,
    status: "scheduled",
    seriesId: null,
    isAppointment: true,
  };
  tx.send(
    insertAppointment({ studioId: tx.studio.id, endsAt: addMinutes(session.start, durationMin), ...session }),
  );
  return { ...session, hasKeptVisits: offer.hasKeptVisits };
}
