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

const reopeningNews = async (person) =>
  (await person.listNotices()).items
    .filter(({ title }) => title === "Open after all")
    .map(({ body }) => body.split("\n").at(-1));

test("the last of two closures to end tells whoever lost a place to the first, and only once", async () => {
  const { manager, addSession, addClient } = await server.openStudio();
  const clara = await addClient("Clara Brandt");
  await clara.bookSession({ sessionId: (await addSession({ date: "2027-03-09" })).id });
  const first = await close(manager, "03-08", "03-10");
  await server.setNow("2027-03-02 09:00");
  const second = await close(manager, "03-08", "03-12");
  await manager.reopenStudio(first);
  await manager.reopenStudio(second);
  expect(await reopeningNews(clara)).toEqual(["Yoga, Tue 9 Mar, 19:00"]);

  await manager.reopenStudio(await close(manager, "03-09", "03-09"));
  expect(await reopeningNews(clara)).toHaveLength(1);
});
