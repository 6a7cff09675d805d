import { expect, test } from "vitest";
import { issueToken } from "../../backend/src/auth/issueToken";
import { openSocket } from "../support/openSocket";
import { testServer } from "../support/testServer";
import { routes } from "@studiolo/contract/routeTable";

const server = testServer();

const readingRoutes = Object.keys(routes).filter(
  (name) => routes[name].method === "GET" || /^(search|find|list|get)/.test(name),
);
const isForTrainers = (name) => Array.isArray(routes[name].access) && routes[name].access.includes("trainer");
const usualFields = { from: "2027-03-03", to: "2027-03-04", month: "2027-03", when: "upcoming", query: "" };

/** Gives a trainer one of everything. `secrets` are what only they and the managers may see of it. */
async function addWorkload(studio, trainer, surname) {
  const { manager } = studio;
  const { staffId } = trainer;
  const [client, waiting] = await Promise.all([`Clara ${surname}`, `Ben ${surname}`].map(studio.addClient));
  const { clientId } = client;
  const terms = { name: "Massage", kind: "appointment", durationMin: 60, capacity: 1, price: 4000 };
  const { id: serviceId } = await manager.createService(terms);
  const repeat = { rule: "daily", until: "2027-03-04" };
  const [session, next] = await studio.addSessions({ trainerId: staffId, capacity: 1, repeat });

  const booking = await client.bookSession({ sessionId: session.id });
  const entry = await waiting.joinWaitlist({ sessionId: session.id });
  await client.sayCannotCome({ bookingId: booking.id });
  const visit = await client.bookAppointment({
    serviceId,
    trainerId: staffId,
    date: "2027-03-03",
    time: "10:00",
  });
  await trainer.updateBooking({ bookingId: visit.id, status: "attended" });
  const payment = await trainer.takePayment({ clientId, bookingId: visit.id, amount: 1000, method: "cash" });
  const { request } = await trainer.updateSessions({ sessionId: next.id, time: "20:00", note: surname });
  const away = await manager.addTimeOff({ staffId, from: "2027-03-04", to: "2027-03-04", note: surname });
  const rate = await manager.addRate({ staffId, rateType: "session", rate: 1500, from: "2027-01-01" });
  await manager.addPayEntry({ staffId, kind: "bonus", date: "2027-03-01", amount: 500, reason: surname });
  const payout = await manager.addPayout({ staffId, month: "2027-03", amount: 1000 });

  const records = [session, next, booking, entry, visit, payment, request, away, rate, payout];
  const ids = {
    staffId,
    serviceId,
    clientId,
    sessionId: session.id,
    bookingId: booking.id,
    paymentId: payment.id,
  };
  return {
    ids: { ...ids, trainerId: staffId, takenById: staffId },
    secrets: [staffId, surname, clientId, client.email, visit.sessionId, ...records.map(({ id }) => id)],
  };
}

/** One set of fields for each choice that a route offers, such as a filter. */
function choicesOf(name) {
  return Object.entries(routes[name].input?.shape ?? {}).flatMap(([field, schema]) =>
    Object.values(schema.enum ?? schema.unwrap?.().enum ?? {}).map((choice) => ({ [field]: choice })),
  );
}

/** Calls every reading route with each set of fields. A route takes those that it knows. */
async function readEverything(person, fieldSets) {
  const answers = [];
  for (const name of readingRoutes) {
    const responses = await Promise.all(
      [...fieldSets, ...choicesOf(name)].map((fields) => person.send(name, { ...usualFields, ...fields })),
    );
    for (const response of responses) answers.push({ name, isOk: response.ok, text: await response.text() });
  }
  return answers;
}

test("nothing that a trainer receives, by request or socket, holds a colleague's sessions, clients or pay", async () => {
  await server.setNow("2027-03-03 09:00");
  const studio = await server.openStudio();
  const [trainer, colleague] = await Promise.all([
    studio.addStaff("Tomas Novak"),
    studio.addStaff("Ida Quist"),
  ]);
  const { events } = await openSocket(trainer);
  const theirs = await addWorkload(studio, colleague, "Quist");
  const own = await addWorkload(studio, trainer, "Novak");

  // The trainer's own client also owes for a class of the colleague's.
  const shared = await studio.addSession({ trainerId: colleague.staffId, time: "08:00" });
  const { id: bookingId } = await studio.manager.bookSession({
    sessionId: shared.id,
    clientId: own.ids.clientId,
  });
  await colleague.updateBooking({ bookingId, status: "attended" });
  const part = await colleague.takePayment({
    clientId: own.ids.clientId,
    bookingId,
    amount: 300,
    method: "card",
  });
  const secrets = [...theirs.secrets, shared.id, bookingId, part.id];
  await studio.manager.updateTeamMember({ staffId: trainer.staffId, name: "Tom Novak" });
  await expect.poll(() => events.map(({ type }) => type)).toContain("membership.changed");

  const fieldSets = [
    {},
    { serviceId: own.ids.serviceId },
    { clientId: own.ids.clientId },
    { query: "quist" },
    own.ids,
    { ...own.ids, bookingId },
    { ...own.ids, clientId: theirs.ids.clientId },
    theirs.ids,
  ];
  const received = await readEverything(trainer, fieldSets);
  received.push({ name: "the socket", text: JSON.stringify(events) });
  expect(received.filter(({ text }) => secrets.some((secret) => text.includes(secret)))).toEqual([]);

  const answered = new Set(received.filter(({ isOk }) => isOk).map(({ name }) => name));
  const unanswered = readingRoutes.filter((name) => isForTrainers(name) && !answered.has(name));
  expect(unanswered, "routes whose fields this test lacks").toEqual([]);
  const managerSees = JSON.stringify(await readEverything(studio.manager, [{}, theirs.ids]));
  expect(
    secrets.filter((secret) => !managerSees.includes(secret)),
    "secrets that no route shows",
  ).toEqual([]);
});

test("nothing that a client receives holds another client, and a bot's sign-in gets nothing beyond its studio", async () => {
  await server.setNow("2027-03-03 09:00");
  const [studio, elsewhere] = await Promise.all([
    server.openStudio(),
    server.openStudio({ name: "Nord Pilates" }),
  ]);
  // She is a manager too, which a bot's code must not open.
  const client = await studio.addStaff("Dora Falk", "manager");
  const token = await issueToken(server.runtime, client.userId, { kind: "bot", studioId: studio.id });
  const [byBot, stranger] = [client.with({ token }), await studio.addClient("Emil Roth")];
  const sockets = await Promise.all([byBot, stranger].map(openSocket));
  const { ids } = await addWorkload(studio, await studio.addStaff("Ida Berg"), "Quist");
  const away = await client
    .with({ studioId: elsewhere.id })
    .bookSession({ sessionId: (await elsewhere.addSession()).id });
  const secrets = [
    "Quist",
    ids.clientId,
    ids.bookingId,
    ids.paymentId,
    away.id,
    away.clientId,
    away.sessionId,
  ];

  for (const [position, person] of [byBot, stranger].entries()) {
    const { events } = sockets[position];
    await person.joinWaitlist({ sessionId: ids.sessionId });
    await person.sendChatMessage({ text: "Hello" });
    await expect.poll(() => events.map(({ type }) => type)).toContain("message.new");
    const received = await readEverything(person, [{}, ids, { bookingId: away.id }]);
    received.push({ name: "the socket", text: JSON.stringify(events) });
    expect(received.filter(({ text }) => secrets.some((secret) => text.includes(secret)))).toEqual([]);
    expect(received).toContainEqual(expect.objectContaining({ name: "getSession", isOk: true }));
  }
});
