import { expect, test } from "vitest";
import { sellPass } from "../../../test/support/frontDesk";
import { testServer } from "../../../test/support/testServer";

const server = testServer();
const days = (from, to) => ({ from: `2027-${from}`, to: `2027-${to}` });

async function passUntil30March() {
  const studio = await server.openStudio();
  const { manager } = studio;
  const holder = await studio.addClient("Clara Brandt");
  const { id: passId } = await sellPass(studio, holder.clientId);
  const close = (range, extendPasses = true) => manager.closeStudio({ ...range, extendPasses });
  const expiry = async () => (await manager.getPass({ passId })).expiresAt;
  return { manager, holder, passId, close, expiry };
}

test.each([days("03-28", "04-10"), days("03-29", "04-12"), days("04-01", "04-02")])(
  "a pass that was extended into a closure gains nothing from closing $from to $to again",
  async (again) => {
    const { manager, holder, close, expiry } = await passUntil30March();
    await close(days("03-28", "04-10"));
    const notices = await holder.listNotices();

    expect((await manager.previewClosure(again)).passes).toEqual([]);
    await close(again);
    await close(again);
    expect(await expiry()).toBe("2027-04-02");
    expect(await holder.listNotices()).toEqual(notices);
  },
);

test("a pass gains newly closed days, and those of a closure that did not extend at first", async () => {
  const { close, expiry } = await passUntil30March();
  await close(days("03-28", "03-30"));
  await close(days("03-28", "04-01"), false);
  await close(days("03-28", "04-01"));
  expect(await expiry()).toBe("2027-04-04");
});

test.each([
  ["after the validity", [days("04-05", "04-14")], "03-10", "03-30"],
  ["across the expiry", [days("03-28", "04-10")], "03-10", "04-02"],
  ["across the expiry of a shortened freeze", [days("04-05", "04-14")], "03-17", "04-08"],
  ["within the validity", [days("03-02", "03-04"), days("03-20", "03-21")], "03-10", "04-04"],
  ["in the days that another gave", [days("03-20", "03-30"), days("03-31", "04-08")], "03-10", "04-19"],
])("ending a freeze counts a closure %s anew", async (_where, closures, backOn, expiresAt) => {
  const { manager, passId, close, expiry } = await passUntil30March();
  await manager.freezePass({ passId, ...days("03-10", "03-29") });
  for (const range of closures) await close(range);

  const [freeze] = (await manager.getPass({ passId })).freezes;
  await manager.endFreeze({ passId, freezeId: freeze.id, backOn: `2027-${backOn}` });
  expect(await expiry()).toBe(`2027-${expiresAt}`);
});

test("closed days that a pass has lost again count in a later freeze", async () => {
  const { manager, passId, close } = await passUntil30March();
  await manager.freezePass({ passId, ...days("03-10", "03-29") });
  await close(days("04-05", "04-14"));
  const [freeze] = (await manager.getPass({ passId })).freezes;
  expect((await manager.endFreeze({ passId, freezeId: freeze.id })).expiresAt).toBe("2027-03-30");
  expect((await manager.freezePass({ passId, ...days("03-30", "04-14") })).expiresAt).toBe("2027-04-15");
});
