import { expect, test } from "vitest";
import { testServer } from "../../../test/support/testServer";

const server = testServer();
const tuesdays = { date: "2027-03-09", repeat: { rule: "weekdays", weekdays: [2], until: "2027-04-13" } };

async function close(manager, from, to) {
  const { id } = await manager.closeStudio({ from: `2027-${from}`, to: `2027-${to}`, extendPasses: false });
  return { closureId: id };
}

test.each([
  ["2027-03-09", "following", 0],
  ["2027-03-30", "following", 1],
  ["2027-04-06", "following", 2],
  ["2027-03-09", "one", 2],
])("after cancelling %s with the scope %s, reopening restores %i of 2", async (day, scope, restored) => {
  const { manager, addSessions } = await server.openStudio();
  const sessionId = (await addSessions(tuesdays)).find(({ date }) => date === day).id;
  const closure = await close(manager, "03-22", "03-31");
  await manager.updateSessions({ sessionId, scope, status: "cancelled" });
  expect(await manager.reopenStudio(closure)).toEqual({ restored });
});

test("a trainer's request to cancel a series leaves a substitute's closed session to come back", async () => {
  const { manager, addSessions, addStaff } = await server.openStudio();
  const trainer = await addStaff("Tom Keller");
  const sessions = await addSessions({ ...tuesdays, trainerId: trainer.staffId });
  await manager.updateSessions({ sessionId: sessions[2].id, scope: "one", trainerId: manager.staffId });
  const closure = await close(manager, "03-22", "03-31");

  const wish = { sessionId: sessions[0].id, scope: "following", status: "cancelled" };
  const { request } = await trainer.updateSessions(wish);
  await manager.decideRequest({ requestId: request.id, status: "approved" });
  expect(await manager.reopenStudio(closure)).toEqual({ restored: 1 });
});
