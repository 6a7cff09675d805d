import { nth, type DemoStudio } from "./openDemoStudio";
import { eachDay, weekdayOf, type DayRange } from "@studiolo/contract/time";

const appointmentTimes = ["10:00", "11:45", "15:00", "17:00"];

/** Two in three buy a pass where there are groups, and one in six elsewhere. */
async function sellPasses({ plan, manager, cards }: DemoStudio): Promise<void> {
  const types = [];
  for (const type of plan.passTypes) types.push(await manager.createPassType(type));
  const buyers = cards.filter((_, index) => (plan.groupSize > 0 ? index % 3 !== 2 : index % 6 === 0));
  for (const [index, { id: clientId }] of buyers.entries()) {
    const { id: typeId, price } = nth(types, index % 4 === 3 ? 1 : 0);
    await manager.sellPass({
      clientId,
      typeId,
      payment: { method: index % 3 === 0 ? "transfer" : "card", amount: price },
    });
  }
}

async function enrolRegulars({ plan, manager, groups, cards }: DemoStudio): Promise<void> {
  for (const [index, sessions] of groups.entries()) {
    for (let place = 0; place < plan.groupSize; place++) {
      await manager.enrol({
        sessionId: nth(sessions, 0).id,
        clientId: nth(cards, index * 4 + place + 15).id,
      });
    }
  }
}

async function bookAppointments(
  { manager, services, staffIds, cards }: DemoStudio,
  range: DayRange,
): Promise<void> {
  let turn = 0;
  for (const date of eachDay(range).filter((day) => weekdayOf(day) !== 7)) {
    for (const trainerId of staffIds) {
      const serviceId = nth(services, Math.floor(++turn / 2)).id;
      await manager.bookAppointment({
        serviceId,
        trainerId,
        date,
        time: nth(appointmentTimes, turn),
        clientId: nth(cards, turn).id,
      });
    }
  }
}

export async function fillDiary(studio: DemoStudio, range: DayRange): Promise<void> {
  await sellPasses(studio);
  await (studio.groups.length > 0 ? enrolRegulars(studio) : bookAppointments(studio, range));
}
