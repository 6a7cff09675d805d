import { timeOf } from "@studiolo/contract/time";
import { expect, test } from "vitest";
import { testServer } from "../../../test/support/testServer";

const server = testServer();
const daily = (until) => ({ rule: "daily", until });
const datesOf = (sessions) => sessions.map(({ date }) => date.slice(5));
const march = { from: "2027-03-01", to: "2027-03-31" };

test("a daily series includes its last day, and keeps the local time across a clock change", async () => {
  const { addSessions } = await server.openStudio();
  const week = await addSessions({ repeat: daily("2027-03-09") });
  expect(week).toHaveLength(7);
  expect(new Set(week.map(({ seriesId }) => seriesId)).size).toBe(1);

  const spring = await addSessions({ date: "2027-03-27", time: "02:30", repeat: daily("2027-03-29") });
  expect(spring.map(({ start }) => timeOf(start, "Europe/Berlin"))).toEqual(["02:30", "03:30", "02:30"]);
});

test("a series stops at 200, and may lie in the past", async () => {
  const { manager, addSession } = await server.openStudio();
  const usual = await addSession();
  const made = await manager.createSessions({
    ...usual,
    date: "2027-01-11",
    time: "07:00",
    repeat: daily("2027-12-31"),
  });
  expect([made.items.length, made.items.at(-1).date, made.capped]).toEqual([200, "2027-07-29", true]);
});

test("a trainer is never in two sessions at once, though ends may touch", async () => {
  const { addSession, addStaff } = await server.openStudio();
  await addSession({ time: "23:30" });
  await expect(addSession({ date: "2027-03-04", time: "00:29" })).rejects.toMatchObject({
    status: 409,
    message: "This trainer already has a class at that time on Thu 4 Mar.",
  });
  await addSession({ date: "2027-03-04", time: "00:30" });
  await addSession({ time: "23:30", trainerId: (await addStaff("Tomas Novak")).staffId });
});

test("of simultaneous saves for one time, one succeeds", async () => {
  const { addSession } = await server.openStudio();
  const outcomes = await Promise.allSettled(
    ["19:00", "19:10", "19:20", "19:30"].map((time) => addSession({ time })),
  );
  expect(outcomes.map(({ reason }) => reason?.status ?? 201).sort()).toEqual([201, 409, 409, 409]);
});

test("a series lists its clashes with their reasons, and skips them when asked; closed days it skips anyway", async () => {
  const { manager, addSession, addSessions } = await server.openStudio();
  const messy = await manager.createService({
    name: "Clay",
    durationMin: 60,
    capacity: 4,
    price: 0,
    cleanupMin: 15,
  });
  await addSession({ date: "2027-03-04" });
  await addSession({ date: "2027-03-05", time: "18:00", serviceId: messy.id });
  await manager.addTimeOff({ staffId: manager.staffId, from: "2027-03-06", to: "2027-03-06" });
  await manager.closeStudio({ from: "2027-03-07", to: "2027-03-07", extendPasses: false });

  const series = { repeat: daily("2027-03-09") };
  const refusal = await addSessions(series).catch((error) => error);
  expect(refusal.details).toEqual({
    remaining: 3,
    clashes: [
      { date: "2027-03-04", reason: "session" },
      { date: "2027-03-05", reason: "cleanup" },
      { date: "2027-03-06", reason: "time_off" },
      { date: "2027-03-07", reason: "closed" },
    ],
  });
  expect((await manager.listSessions(march)).items).toHaveLength(2);
  expect(datesOf(await addSessions({ ...series, skipClashes: true }))).toEqual(["03-03", "03-08", "03-09"]);

  expect(datesOf(await addSessions({ ...series, date: "2027-03-07", time: "10:00" }))).toEqual([
    "03-08",
    "03-09",
  ]);
  await expect(addSession({ date: "2027-03-07" })).rejects.toThrow("The studio is closed on Sun 7 Mar.");
});

test("a series that would overlap itself on a short day is refused", async () => {
  const { addSessions } = await server.openStudio();
  await expect(
    addSessions({ date: "2027-03-27", time: "12:00", durationMin: 1440, repeat: daily("2027-03-29") }),
  ).rejects.toMatchObject({ status: 409, details: { clashes: [{ date: "2027-03-28" }] } });
});

test("a repeat that ends before it starts is refused at its field", async () => {
  const { addSessions } = await server.openStudio();
  await expect(addSessions({ repeat: daily("2027-03-02") })).rejects.toMatchObject({
    status: 400,
    fields: { "repeat.until": expect.any(String) },
  });
});

test("the list keeps the names of a removed trainer and an archived service, and shows clients no cover", async () => {
  const { manager, service, addSession, addStaff, addClient } = await server.openStudio();
  const trainer = await addStaff("Tomas Novak");
  await addSession({ trainerId: trainer.staffId });
  await manager.removeService({ serviceId: service.id });
  await manager.removeTeamMember({ staffId: trainer.staffId });

  const names = { serviceName: "Yoga", trainerName: "Tomas Novak" };
  expect((await manager.listSessions(march)).items).toMatchObject([{ ...names, needsCover: true }]);
  const client = await addClient("Clara Brandt");
  expect((await client.listSessions(march)).items).toMatchObject([{ ...names, needsCover: false }]);
});
