import { expect, test } from "vitest";
import { testServer } from "../../../test/support/testServer";

const server = testServer();
const march = { from: "2027-03-01", to: "2027-03-31" };

async function trainerWithSessions(details = {}) {
  const studio = await server.openStudio();
  const trainer = await studio.addStaff("Tomas Novak");
  const sessions = await studio.addSessions({ trainerId: trainer.staffId, time: "18:00", ...details });
  const approve = ({ request }, terms = {}) =>
    studio.manager.decideRequest({ requestId: request.id, status: "approved", ...terms });
  return { ...studio, trainer, sessions, sessionId: sessions[0].id, approve };
}

test("approval applies only the fields that the trainer changed", async () => {
  const { manager, trainer, sessionId, approve } = await trainerWithSessions();
  const asked = await trainer.updateSessions({ sessionId, scope: "one", time: "19:00", capacity: 10 });
  expect((await manager.getSession({ sessionId })).start).toBe("2027-03-03T17:00:00.000Z");
  expect(await manager.countRequests()).toEqual({ pending: 1 });
  await manager.updateSessions({ sessionId, capacity: 12 });

  const decided = await approve(asked);
  expect(decided).toMatchObject({
    status: "approved",
    before: { start: "2027-03-03T17:00:00.000Z", capacity: 12 },
  });
  expect(await manager.getSession({ sessionId })).toMatchObject({
    start: "2027-03-03T18:00:00.000Z",
    capacity: 12,
  });
  expect((await trainer.listNotices()).items[0]).toMatchObject({
    kind: "request_decided",
    title: "Request approved",
  });
  expect(await manager.countRequests()).toEqual({ pending: 0 });
  await expect(approve(asked)).rejects.toThrow("This request was already approved.");
});

test("a clash leaves the request pending with the reason, and its other dates can still be approved", async () => {
  const { manager, trainer, sessions, addSession, approve } = await trainerWithSessions();
  const repeat = { rule: "daily", until: "2027-03-05" };
  const asked = await trainer.createSessions({ ...sessions[0], time: "10:00", repeat });
  await addSession({ trainerId: trainer.staffId, date: "2027-03-04", time: "10:30" });

  await expect(approve(asked)).rejects.toMatchObject({ status: 409, code: "schedule_clash" });
  expect((await trainer.listRequests()).items).toMatchObject([
    { status: "pending", problem: "This trainer already has a class at that time on Thu 4 Mar." },
  ]);
  expect(await approve(asked, { skipClashes: true })).toMatchObject({ status: "approved", problem: null });
  expect((await manager.listSessions(march)).items).toHaveLength(4);
});

test("a cancellation reaches the trainer's own sessions only, and their note never reaches clients", async () => {
  const { manager, trainer, sessions, sessionId, addClient, approve } = await trainerWithSessions({
    repeat: { rule: "daily", until: "2027-03-05" },
  });
  const client = await addClient("Clara Brandt");
  await client.bookSession({ sessionId });
  await manager.updateSessions({ sessionId: sessions[1].id, trainerId: manager.staffId });

  await approve(
    await trainer.updateSessions({ sessionId, scope: "following", status: "cancelled", note: "Surgery" }),
  );
  const { items } = await manager.listSessions(march);
  expect(items.map(({ status }) => status)).toEqual(["cancelled", "scheduled", "cancelled"]);
  expect((await client.listNotices()).items[0].body).toBe("Yoga, Wed 3 Mar, 18:00\nThere is no charge.");
});

test("a session that has gone to someone else is neither changed nor shown by the old request", async () => {
  const { manager, trainer, sessionId, approve } = await trainerWithSessions();
  const asked = await trainer.updateSessions({ sessionId, time: "19:00" });
  await manager.updateSessions({ sessionId, trainerId: manager.staffId, capacity: 30 });
  await expect(approve(asked)).rejects.toMatchObject({ code: "request_session_reassigned" });
  expect((await trainer.listRequests()).items[0].before).toEqual(asked.request.before);
});

test("a new start that has passed since the request leaves it pending with the reason", async () => {
  const { manager, trainer, sessions, sessionId, approve } = await trainerWithSessions({
    date: "2027-03-10",
  });
  const move = await trainer.updateSessions({ sessionId, date: "2027-03-03" });
  const addition = await trainer.createSessions({ ...sessions[0], date: "2027-03-04", time: "10:00" });
  await server.setNow("2027-03-05 10:00");
  for (const asked of [move, addition]) {
    await expect(approve(asked)).rejects.toMatchObject({ code: "request_start_passed" });
  }
  const stuck = { status: "pending", problem: expect.stringContaining("has passed") };
  expect((await trainer.listRequests()).items).toMatchObject([stuck, stuck]);
  expect((await manager.getSession({ sessionId })).date).toBe("2027-03-10");

  const correction = await trainer.updateSessions({ sessionId, date: "2027-03-02" });
  expect(await approve(correction)).toMatchObject({ status: "approved" });
});

async function taughtWhileAsking(wish, details = {}) {
  const scene = await trainerWithSessions(details);
  const { manager, trainer, sessionId } = scene;
  const { id: clientId } = await manager.createClient({ name: "Clara Brandt" });
  const { id: bookingId } = await manager.bookSession({ sessionId, clientId });
  const asked = await trainer.updateSessions({ sessionId, ...wish });
  await server.setNow("2027-03-04 10:00");
  await trainer.updateBooking({ bookingId, status: "attended" });
  return { ...scene, asked };
}

test.each([{ status: "cancelled" }, { date: "2027-03-10" }])(
  "a request for %o stays pending once the session has been taught and marked",
  async (wish) => {
    const { manager, trainer, sessionId, approve, asked } = await taughtWhileAsking(wish);
    await expect(approve(asked)).rejects.toMatchObject({ code: "request_session_marked" });
    expect((await trainer.listRequests()).items).toMatchObject([
      { status: "pending", problem: expect.stringContaining("has been marked") },
    ]);
    expect(await manager.getSession({ sessionId })).toMatchObject({ date: "2027-03-03", freePlaces: 9 });

    const correction = await trainer.updateSessions({ sessionId, time: "17:00" });
    expect(await approve(correction)).toMatchObject({ status: "approved" });
  },
);

test("a marked session can still get the length that was asked for", async () => {
  const { approve, asked } = await taughtWhileAsking({ durationMin: 90 });
  expect(await approve(asked)).toMatchObject({ status: "approved" });
});

test("a new series can be approved until its first session starts", async () => {
  const { trainer, sessions, approve } = await trainerWithSessions();
  const repeat = { rule: "weekdays", weekdays: [5], until: "2027-03-31" };
  const ask = (time) => trainer.createSessions({ ...sessions[0], date: "2027-03-01", time, repeat });
  const [early, late] = [await ask("10:00"), await ask("12:00")];
  await server.setNow("2027-03-05 11:00");
  await expect(approve(early)).rejects.toMatchObject({ code: "request_start_passed" });
  expect(await approve(late)).toMatchObject({ status: "approved" });
  expect((await trainer.listSessions(march)).items).toHaveLength(5);
});

test("a move of the following sessions can be approved after the first was taught, and leaves that one alone", async () => {
  const { manager, approve, asked } = await taughtWhileAsking(
    { scope: "following", time: "19:00" },
    { repeat: { rule: "weekdays", weekdays: [3], until: "2027-03-10" } },
  );
  await approve(asked);
  expect((await manager.listSessions(march)).items.map(({ start }) => start)).toEqual([
    "2027-03-03T17:00:00.000Z",
    "2027-03-10T18:00:00.000Z",
  ]);
});

test("a change that leaves the start alone can be approved after it", async () => {
  const { trainer, sessionId, approve } = await trainerWithSessions();
  const asked = await trainer.updateSessions({ sessionId, durationMin: 90 });
  await server.setNow("2027-03-05 10:00");
  expect(await approve(asked)).toMatchObject({ status: "approved" });
});

test("approved time off blocks the time and counts the sessions that need cover", async () => {
  const { manager, trainer, sessionId, approve } = await trainerWithSessions();
  const asked = await trainer.requestTimeOff({ from: "2027-03-03", to: "2027-03-04", note: "Wedding" });
  expect((await manager.listCover()).items).toEqual([]);
  expect(await approve(asked)).toMatchObject({ sessionsToCover: 1 });
  expect((await manager.listCover()).items).toMatchObject([{ id: sessionId }]);
});

test("a trainer asks only about themselves, sees only their own requests, and alone can withdraw them", async () => {
  const { manager, trainer, sessions, sessionId, addStaff } = await trainerWithSessions();
  const colleague = await addStaff("Ida Falk");
  await expect(colleague.updateSessions({ sessionId, time: "19:00" })).rejects.toMatchObject({ status: 404 });
  await expect(colleague.createSessions({ ...sessions[0], time: "10:00" })).rejects.toMatchObject({
    status: 404,
  });
  await expect(trainer.updateSessions({ sessionId, time: "18:00" })).rejects.toMatchObject({
    code: "request_changes_nothing",
  });

  const { request } = await trainer.updateSessions({ sessionId, time: "19:00" });
  const withdrawal = { requestId: request.id, status: "withdrawn" };
  expect((await colleague.listRequests()).items).toEqual([]);
  await expect(colleague.decideRequest(withdrawal)).rejects.toMatchObject({ status: 404 });
  await expect(manager.decideRequest(withdrawal)).rejects.toMatchObject({ status: 403 });
  expect(await trainer.decideRequest(withdrawal)).toMatchObject({ status: "withdrawn" });
});

test("rejected requests change nothing, keep the reply, and are listed in pages", async () => {
  const { manager, trainer, sessions, sessionId } = await trainerWithSessions();
  for (const time of ["10:00", "11:00", "12:00"]) {
    const { request } = await trainer.updateSessions({ sessionId, time });
    await manager.decideRequest({ requestId: request.id, status: "rejected", reply: `Not at ${time}` });
  }
  const page = await trainer.listRequests({ status: "decided", limit: 2 });
  const last = await trainer.listRequests({ status: "decided", limit: 2, after: page.next });
  expect([...page.items, ...last.items].map(({ reply }) => reply)).toEqual([
    "Not at 12:00",
    "Not at 11:00",
    "Not at 10:00",
  ]);
  expect(last.next).toBeUndefined();
  expect((await manager.getSession({ sessionId })).start).toBe(sessions[0].start);
});
