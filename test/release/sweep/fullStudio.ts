import { addNews } from "../../../dev/demo/addNews";
import { fillDiary } from "../../../dev/demo/fillDiary";
import { demoLogins } from "../../../dev/demo/logins";
import { openDemoStudio, signInAs } from "../../../dev/demo/openDemoStudio";
import { plans } from "../../../dev/demo/plans";
import { workADay } from "../../../dev/demo/workADay";
import { addDays, eachDay } from "@studiolo/contract/time";

const today = "2027-03-18";

const longNames = {
  studio: "Студия красоты, здоровья и творчества «Северное сияние» 北京分店",
  colleague: "Maximiliane Alexandra Wolfeschlegel-Steinhausen von Habsburg",
  client: "Александра Владимировна Преображенская-Воскресенская младшая",
  others: ["欧阳娜娜", "محمد بن عبد الرحمن الهاشمي"],
  service: "Slow and thorough introduction for complete beginners, 90min",
  pass: "Family season ticket for weekdays, weekends and all holidays",
};

function withLongNames(plan) {
  const renameFirst = ([first, ...rest], name) => [{ ...first, name }, ...rest];
  return {
    ...plan,
    studio: { ...plan.studio, name: longNames.studio },
    colleagues: [longNames.colleague],
    services: renameFirst(plan.services, longNames.service),
    passTypes: renameFirst(plan.passTypes, longNames.pass),
    children: plan.children.map((name, index) => (index === 0 ? longNames.client : name)),
  };
}

/** Opens a demo studio and works in it until this afternoon. */
export async function liveThrough(server, plan, days: number) {
  const from = addDays(today, -days);
  await server.setNow(`${from} 07:00`);
  const studio = await openDemoStudio(server.url, plan, { from, to: addDays(today, 21) });
  await fillDiary(studio, { from, to: addDays(today, 9) });
  for (const day of eachDay({ from, to: addDays(today, -1) })) {
    await server.setNow(`${day} 20:45`);
    await workADay(studio, day);
  }
  await server.setNow(`${today} 15:50`);
  await addNews(studio, today);

  const enter = async (login) => {
    const api = (await signInAs(server.url, login)).with({ studioId: studio.manager.options.studioId });
    return { ...api, token: api.options.token };
  };
  const people = {
    manager: await enter(demoLogins.manager),
    trainer: await enter(demoLogins.trainer),
    client: await enter(demoLogins.client),
  };
  return { ...studio, people };
}

/** A value for each parameter in the screens' paths, which every role that has the screen may open. */
async function recordsToOpen({ people: { manager, trainer, client }, staffIds }) {
  const first = async (list) => (await list).items[0];
  const { items: registers } = await trainer.listRegisters({ from: today, to: addDays(today, 1) });
  const register = registers.findLast(({ bookings }) => bookings?.length > 0);
  const { id: bookingId, clientId, price } = register.bookings.at(-1);
  await manager.updateClient({ clientId, name: longNames.client });
  const payment = await trainer.takePayment({ clientId, bookingId, amount: price, method: "cash" });
  const newcomer = await manager.createClient({ name: longNames.colleague });
  const invitation = await manager.inviteClient({ clientId: newcomer.id });
  const shared = {
    kind: "unconfirmed",
    sessionId: register.id,
    clientId,
    paymentId: payment.id,
    staffId: staffIds.at(-1),
    secret: invitation.url.split("/").at(-1),
    serviceId: (await first(manager.listServices())).id,
    conversationId: (await first(manager.listConversations())).id,
    bookingId: (await first(client.listMyBookings())).id,
    passId: (await first(client.listMyPasses())).id,
  };
  const of = async (person) => ({ ...shared, noticeId: (await first(person.listNotices()))?.id });
  return { manager: await of(manager), trainer: await of(trainer), client: await of(client) };
}

/** The demo studio of a field, with 60-character and non-Latin names and something on every screen. */
export async function fullStudio(server, field: string) {
  const plan = withLongNames(plans.find(({ studio }) => studio.field === field));
  const studio = await liveThrough(server, plan, 8);
  const { manager, cards, people } = studio;
  for (const [index, name] of longNames.others.entries()) {
    await manager.updateClient({ clientId: cards[index + 2].id, name });
  }
  await manager.closeStudio({
    from: addDays(today, 7),
    to: addDays(today, 8),
    extendPasses: true,
    note: "Spring cleaning",
  });
  return { slug: plan.studio.slug, people, records: await recordsToOpen(studio) };
}
