import { expect, test } from "vitest";
import { testServer } from "../../../test/support/testServer";

const server = testServer();
const days = { from: "2027-03-03", to: "2027-03-04" };

async function illTrainer() {
  const studio = await server.openStudio();
  const [ill, colleague] = [await studio.addStaff("Tomas Novak"), await studio.addStaff("Ida Falk")];
  const sessions = await studio.addSessions({
    trainerId: ill.staffId,
    repeat: { rule: "daily", until: "2027-03-05" },
  });
  return { ...studio, ill, colleague, sessions, absence: { ...days, staffId: ill.staffId } };
}

test("only free people are offered, those within their hours first", async () => {
  const { manager, colleague, absence, addSession } = await illTrainer();
  await addSession({ trainerId: colleague.staffId, time: "19:30" });
  await manager.setWorkingHours({
    staffId: manager.staffId,
    week: [{ weekday: 3, from: "08:00", to: "22:00", breaks: [] }],
  });

  const { items } = await manager.listCover({ ...absence, sessions: "all" });
  expect(items.map(({ substitutes }) => substitutes)).toEqual([
    [{ id: manager.staffId, caveat: null }],
    [
      { id: colleague.staffId, caveat: null },
      { id: manager.staffId, caveat: "off_hours" },
    ],
  ]);
});

test("a substitute takes the bookings and the pay, the rest is cancelled, and the days become time off", async () => {
  const { manager, ill, colleague, sessions, absence, addClient } = await illTrainer();
  const client = await addClient("Clara Brandt");
  const booking = await client.bookSession({ sessionId: sessions[0].id });
  await manager.bookSession({ sessionId: sessions[1].id, newClient: { name: "Otto Berg" } });
  for (const { staffId } of [ill, colleague])
    await manager.addRate({ staffId, rateType: "session", rate: 1500, from: "2027-03-01" });

  const choices = [
    { sessionId: sessions[0].id, substituteId: colleague.staffId },
    { sessionId: sessions[1].id, substituteId: null },
  ];
  const preview = await manager.previewCover({ choices, absence });
  expect(preview).toMatchObject({ bookings: 2, callList: [{ name: "Otto Berg" }] });
  expect(await manager.arrangeCover({ choices, absence })).toEqual(preview);
  expect((await client.listNotices()).items[0].body).toBe("Yoga, Wed 3 Mar, 19:00 is now with Ida Falk");
  expect((await ill.listSessions(days)).items).toMatchObject([{ id: sessions[1].id, status: "cancelled" }]);

  await manager.arrangeCover({ choices: [], absence });
  expect((await manager.getWorkingHours({ staffId: ill.staffId })).timeOff).toMatchObject([days]);

  await colleague.updateBooking({ bookingId: booking.id, status: "attended" });
  const { items: pay } = await manager.listPayroll({ month: "2027-03" });
  const totalOf = (person) => pay.find(({ staffId }) => staffId === person.staffId).total;
  expect([totalOf(ill), totalOf(colleague)]).toEqual([0, 1500]);
});

test("a plan with one clash changes nothing, also where it clashes with itself", async () => {
  const { manager, colleague, sessions, addSession } = await illTrainer();
  const sameTime = await addSession();
  const choices = [
    { sessionId: sessions[1].id, substituteId: null },
    { sessionId: sessions[0].id, substituteId: colleague.staffId },
    { sessionId: sameTime.id, substituteId: colleague.staffId },
  ];
  await expect(manager.arrangeCover({ choices })).rejects.toMatchObject({ code: "schedule_clash" });
  expect((await manager.listSessions(days)).items.map(({ status }) => status)).not.toContain("cancelled");
});

test("a removed trainer's coming sessions need cover until someone takes them", async () => {
  const { manager, ill, colleague, sessions } = await illTrainer();
  await server.setNow("2027-03-04 09:00");
  await manager.removeTeamMember({ staffId: ill.staffId });
  expect((await manager.listCover()).items).toMatchObject([{ id: sessions[1].id }, { id: sessions[2].id }]);
  await expect(manager.updateSessions({ sessionId: sessions[1].id, time: "10:00" })).rejects.toThrow(
    "has left the team",
  );

  await manager.arrangeCover({ choices: [{ sessionId: sessions[1].id, substituteId: colleague.staffId }] });
  expect((await manager.listCover({ staffId: ill.staffId })).items).toMatchObject([{ id: sessions[2].id }]);
});

test("a session under way needs cover only until someone is marked present", async () => {
  const { manager, ill, sessions } = await illTrainer();
  const { id: bookingId } = await manager.bookSession({ sessionId: sessions[0].id });
  await server.setNow("2027-03-03 19:50");
  await manager.removeTeamMember({ staffId: ill.staffId });
  expect((await manager.listCover()).items).toHaveLength(3);
  await manager.updateBooking({ bookingId, status: "attended" });
  expect((await manager.listCover()).items).toHaveLength(2);
});
