import { expect, test } from "vitest";
import { testServer } from "../../../test/support/testServer";

const server = testServer();
const week = { from: "2027-03-01", to: "2027-03-07" };

async function freeRanges(person, range = week) {
  const { items } = await person.listFreeTime(range);
  return Object.fromEntries(
    items.map(({ date, free }) => [date, free.map(({ from, to }) => `${from}-${to}`)]),
  );
}

test("hours are 08:00 to 22:00 every day until edited, on clock-change days too", async () => {
  const { manager } = await server.openStudio();
  const ranges = await freeRanges(manager, { from: "2027-03-25", to: "2027-03-31" });
  expect(Object.values(ranges)).toEqual(Array(7).fill(["08:00-22:00"]));
});

test("free time is working hours less sessions with their clean-up, breaks, time off and closures", async () => {
  const { manager, service, addSession } = await server.openStudio();
  const { staffId } = manager;
  const hours = { from: "10:00", to: "00:00", breaks: [{ from: "14:00", to: "14:30" }] };
  await manager.setWorkingHours({ staffId, week: [1, 3, 4, 5, 6].map((weekday) => ({ weekday, ...hours })) });
  await manager.updateService({ serviceId: service.id, cleanupMin: 15 });
  await addSession({ date: "2027-03-02", time: "23:00", durationMin: 720 });
  await addSession({ date: "2027-03-03", time: "19:00" });
  const away = await manager.addTimeOff({
    staffId,
    from: "2027-03-04",
    fromTime: "16:00",
    to: "2027-03-05",
    toTime: "12:00",
  });
  await manager.closeStudio({ from: "2027-03-06", to: "2027-03-08", extendPasses: false });

  expect(await freeRanges(manager)).toEqual({
    "2027-03-01": ["10:00-14:00", "14:30-24:00"],
    "2027-03-03": ["11:15-14:00", "14:30-19:00", "20:15-24:00"],
    "2027-03-04": ["10:00-14:00", "14:30-16:00"],
    "2027-03-05": ["12:00-14:00", "14:30-24:00"],
  });
  expect(await manager.listFreeTime(week)).toMatchObject({
    closedDays: ["2027-03-06", "2027-03-07"],
    timeOff: [{ id: away.id }],
  });

  await manager.removeTimeOff({ timeOffId: away.id });
  expect((await freeRanges(manager))["2027-03-04"]).toEqual(["10:00-14:00", "14:30-24:00"]);
});

test.each([
  [{}, 3],
  [{ fromTime: "20:00", toTime: "19:00" }, 1],
  [{ fromTime: "19:59", toTime: "19:01" }, 3],
  [{ fromTime: "00:00", toTime: "00:00" }, 3],
])("three days off with times %j overlap %i daily classes at 19:00", async (times, count) => {
  const { manager, addSessions } = await server.openStudio();
  await addSessions({ repeat: { rule: "daily", until: "2027-03-08" } });
  const days = { staffId: manager.staffId, from: "2027-03-04", to: "2027-03-06" };
  expect(await manager.addTimeOff({ ...days, ...times })).toMatchObject({ sessionsToCover: count });
});

test("impossible hours are refused at their field", async () => {
  const { manager } = await server.openStudio();
  const monday = { weekday: 1, from: "10:00", to: "18:00" };
  const problemsOf = (days) =>
    manager.setWorkingHours({ staffId: manager.staffId, week: days }).catch(({ fields }) => fields);
  expect(await problemsOf([{ ...monday, to: "09:00" }])).toEqual({
    "week.0.to": "The end must be after the start",
  });
  expect(await problemsOf([{ ...monday, breaks: [{ from: "17:30", to: "18:30" }] }])).toEqual({
    "week.0.breaks.0.to": "Keep the break within the working hours",
  });
  expect(await problemsOf([monday, monday])).toEqual({ week: "Give each weekday once" });
});
