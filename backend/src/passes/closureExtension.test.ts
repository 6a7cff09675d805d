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
  return { studio, manager, holder, passId, close, expiry };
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
