import { suggestedRefund } from "@studiolo/contract/passes/terms";
import { expect, test } from "vitest";
import { attend, sellPass } from "../../../test/support/frontDesk";
import { testServer } from "../../../test/support/testServer";

const server = testServer();

/** Staff have applied a parent's shared pass, which ends on 30 March, to a child's booking on 3 March. */
async function paidAhead(visits = 8) {
  const studio = await server.openStudio();
  const { manager } = studio;
  const parent = await studio.addClient("Clara Brandt");
  const child = await parent.addChild({ name: "Mia Brandt" });
  const { id: passId } = await sellPass(studio, parent.clientId, visits, { shared: true });
  const { id: sessionId } = await studio.addSession();
  const { id: bookingId } = await parent.bookSession({ sessionId, clientId: child.id });
  await manager.payByPass({ bookingId, passId });
  return { studio, manager, parent, child, passId, sessionId, bookingId };
}

const lapses = {
  "the day is frozen": ({ manager, passId }) =>
    manager.freezePass({ passId, from: "2027-03-02", to: "2027-03-06" }),
  "sharing ends": ({ manager, passId }) => manager.sharePass({ passId, shared: false }),
  "the child is unlinked": ({ manager, child }) => manager.unlinkClient({ clientId: child.id }),
  "the parent is unlinked": ({ manager, parent }) => manager.unlinkClient({ clientId: parent.clientId }),
  "the session moves past the expiry": ({ manager, sessionId }) =>
    manager.updateSessions({ sessionId, scope: "one", date: "2027-04-01" }),
  "a cancelled freeze takes the expiry back": async ({ manager, passId, sessionId }) => {
    await manager.freezePass({ passId, from: "2027-03-10", to: "2027-03-14" });
    await manager.updateSessions({ sessionId, scope: "one", date: "2027-04-01" });
    const { freezes, visitsLeft } = await manager.getPass({ passId });
    expect(visitsLeft).toBe(7);
    await manager.endFreeze({ passId, freezeId: freezes[0].id });
  },
};

test.each(Object.entries(lapses))("a visit taken ahead goes back when %s", async (_when, lapse) => {
  const scene = await paidAhead();
  const { manager, passId, bookingId } = scene;
  await lapse(scene);
  expect(await manager.updateBooking({ bookingId, status: "attended" })).toMatchObject({ passId: null });
  expect((await manager.getPass({ passId })).visitsLeft).toBe(8);
});

test("a marked visit stays paid, whatever happens to the pass afterwards", async () => {
  const scene = await paidAhead();
  const { manager, child, passId, bookingId } = scene;
  await manager.updateBooking({ bookingId, status: "attended" });
  await lapses["the day is frozen"](scene);
  await lapses["the child is unlinked"](scene);
  expect((await manager.getPass({ passId })).visitsLeft).toBe(7);
  expect((await manager.getClient({ clientId: child.id })).debt).toBe(0);
});

test("a closure that gives a pass its last visit back extends it too", async () => {
  const { manager, passId } = await paidAhead(1);
  const closure = { from: "2027-03-02", to: "2027-03-04" };
  expect((await manager.previewClosure(closure)).passes).toMatchObject([{ id: passId, days: 3 }]);
  await manager.closeStudio({ ...closure, extendPasses: true });
  expect(await manager.getPass({ passId })).toMatchObject({ visitsLeft: 1, expiresAt: "2027-04-02" });
});

test("a refund counts a visit taken ahead as unused, and takes it off its booking", async () => {
  const { studio, manager, parent, passId, bookingId } = await paidAhead();
  await attend(studio, parent.clientId, { time: "09:00" });
  const amount = suggestedRefund(await manager.getPass({ passId }), "2027-03-01");
  expect(amount).toBe(4200);

  expect((await manager.refundPass({ passId, amount, reason: "Moving away" })).visitsLeft).toBe(0);
  expect((await parent.getMyBooking({ bookingId })).bill).toMatchObject({ cover: null, due: 800 });
  expect((await manager.getClient({ clientId: parent.clientId })).debt).toBe(0);
  expect((await manager.restorePass({ passId, reason: "Staying" })).visitsLeft).toBe(7);
});

test("closing past days extends a pass that gets its last visit back", async () => {
  const { manager, passId } = await paidAhead(1);
  await server.setNow("2027-03-04 09:00");
  const closure = { from: "2027-03-02", to: "2027-03-03" };
  expect((await manager.previewClosure(closure)).passes).toMatchObject([{ id: passId, days: 2 }]);
  await manager.closeStudio({ ...closure, extendPasses: true });
  expect(await manager.getPass({ passId })).toMatchObject({ visitsLeft: 1, expiresAt: "2027-04-01" });
});

test("a pass whose last visit is taken ahead can be extended and frozen", async () => {
  const { manager, passId } = await paidAhead(1);
  await manager.extendPass({ passId, days: 1 });
  const frozen = await manager.freezePass({ passId, from: "2027-03-02", to: "2027-03-06" });
  expect(frozen).toMatchObject({ visitsLeft: 1, expiresAt: "2027-04-05" });
});

test("a closure extends a pass whose last visit is taken ahead for another day, until that is marked", async () => {
  const { manager, passId, bookingId } = await paidAhead(1);
  await manager.closeStudio({ from: "2027-03-10", to: "2027-03-12", extendPasses: true });
  await manager.updateBooking({ bookingId, status: "attended" });
  await manager.closeStudio({ from: "2027-03-20", to: "2027-03-21", extendPasses: true });
  expect((await manager.getPass({ passId })).expiresAt).toBe("2027-04-02");
});
