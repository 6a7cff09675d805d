import { describe, expect, test } from "vitest";
import { annaHoldsTheOnlyPlace, upcomingOf } from "../../../test/support/bookingScene";
import { sellPass } from "../../../test/support/frontDesk";
import { testServer } from "../../../test/support/testServer";

const server = testServer();
const twoDays = { repeat: { rule: "daily", until: "2027-03-04" } };

async function keepVisit({ manager, anna, bookingId }) {
  await server.setNow("2027-03-03 12:00");
  await anna.sayCannotCome({ bookingId });
  await manager.releasePlace({ bookingId, keepVisit: true });
}

const waysBack = {
  "a booking": ({ manager, anna, sessionId }) => manager.bookSession({ sessionId, clientId: anna.clientId }),
  "an enrolment": ({ anna, sessionId }) => anna.enrol({ sessionId }),
  "the waitlist": async ({ manager, anna, ben, sessionId }) => {
    const { id: bookingId } = await ben.bookSession({ sessionId });
    await anna.joinWaitlist({ sessionId });
    await manager.updateBooking({ bookingId, status: "cancelled" });
  },
  "a move": async ({ studio, anna, sessionId }) => {
    const later = await studio.addSession({ date: "2027-03-10" });
    const { id: bookingId } = await anna.bookSession({ sessionId: later.id });
    await anna.moveBooking({ bookingId, sessionId });
  },
  "a merged walk-in card": async ({ manager, anna, sessionId }) => {
    const walkIn = await manager.bookSession({ sessionId, newClient: { name: "Anna" } });
    await manager.mergeClients({ clientId: anna.clientId, duplicateId: walkIn.clientId });
  },
};

describe.each(Object.entries(waysBack))("coming after all, through %s", (_way, comeBack) => {
  async function cardAfterComing(scene, meanwhile?) {
    const { manager, anna } = scene;
    await keepVisit(scene);
    await meanwhile?.();
    await comeBack(scene);
    const [{ id: bookingId, bill }] = await upcomingOf(anna);
    expect(bill.due).toBe(0);
    await manager.updateBooking({ bookingId, status: "attended" });
    return manager.getClient({ clientId: anna.clientId });
  }

  test("uses the kept visit", async () => {
    const scene = await annaHoldsTheOnlyPlace(server, twoDays);
    await sellPass(scene.studio, scene.anna.clientId);
    expect(await cardAfterComing(scene)).toMatchObject({ debt: 0, passes: [{ visitsLeft: 7 }] });
  });

  test("uses the kept visit of a pass that has since been refunded", async () => {
    const scene = await annaHoldsTheOnlyPlace(server, twoDays);
    const { id: passId } = await sellPass(scene.studio, scene.anna.clientId);
    const refund = () => scene.manager.refundPass({ passId, amount: 4200, reason: "Moving away" });
    expect((await cardAfterComing(scene, refund)).debt).toBe(0);
    expect((await scene.manager.getPass({ passId })).visitsLeft).toBe(0);
  });

  test("uses the kept payment", async () => {
    const scene = await annaHoldsTheOnlyPlace(server, twoDays);
    const { manager, anna, bookingId } = scene;
    await manager.takePayment({ clientId: anna.clientId, bookingId, amount: 800, method: "cash" });
    expect(await cardAfterComing(scene)).toMatchObject({ debt: 0, refundLines: [] });
  });
});

test.each(["booked", "moved"])("a kept appointment pays only for the same one, %s again", async (way) => {
  const { manager, addClient } = await server.openStudio({ field: "beauty" });
  const [anna, ben] = await Promise.all([addClient("Anna Adler"), addClient("Ben Brandt")]);
  const terms = { kind: "appointment", capacity: 1, durationMin: 60, price: 4000 };
  const facial = await manager.createService({ name: "Facial", ...terms });
  const massage = await manager.createService({ name: "Massage", ...terms });
  const wish = { serviceId: facial.id, date: "2027-03-03", time: "19:00" };
  const { id: bookingId, clientId } = await anna.bookAppointment(wish);
  await manager.takePayment({ clientId, bookingId, amount: 4000, method: "cash" });
  await keepVisit({ manager, anna, bookingId });

  for (const [person, change] of [[ben], [anna, { time: "20:00" }], [anna, { serviceId: massage.id }]]) {
    const other = await person.bookAppointment({ ...wish, ...change });
    expect(await upcomingOf(person)).toMatchObject([{ bill: { due: 4000 } }]);
    await manager.updateBooking({ bookingId: other.id, status: "cancelled" });
  }
  let again = await anna.bookAppointment(way === "moved" ? { ...wish, date: "2027-03-10" } : wish);
  if (way === "moved") again = await manager.moveBooking({ bookingId: again.id, appointment: wish });
  await manager.updateBooking({ bookingId: again.id, status: "attended" });
  expect(await manager.getClient({ clientId })).toMatchObject({ debt: 0, refundLines: [] });
});
