import { expect, test } from "vitest";
import { testServer } from "../../../test/support/testServer";

const server = testServer();
const tuesdays = { date: "2027-03-09", repeat: { rule: "weekdays", weekdays: [2], until: "2027-04-06" } };

/** Moves the series' sessions by their index. Each move resolves to the dates of the sessions that it reached. */
async function seriesOf(details) {
  const { manager, addSessions } = await server.openStudio();
  const sessions = await addSessions(details);
  const mover = (scope) => async (index, day) => {
    const { items } = await manager.updateSessions({
      sessionId: sessions[index].id,
      scope,
      date: `2027-${day}`,
    });
    return items.map(({ date }) => date.slice(5));
  };
  return { moveOne: mover("one"), moveFrom: mover("following") };
}

test("a session that the others have caught up with is in step with them", async () => {
  const { moveOne, moveFrom } = await seriesOf(tuesdays);
  await moveOne(2, "03-24");
  await moveFrom(1, "03-17");
  expect(await moveFrom(2, "03-25")).toEqual(["03-25", "04-01", "04-08"]);
});

test("it is in step too when they were postponed by over a week to catch up", async () => {
  const { moveOne, moveFrom } = await seriesOf(tuesdays);
  await moveOne(2, "03-31");
  await moveFrom(1, "03-24");
  expect(await moveFrom(2, "04-01")).toEqual(["04-01", "04-08", "04-15"]);
});

test("sessions that reached Wednesday by different moves all go on to Thursday", async () => {
  const { moveOne, moveFrom } = await seriesOf(tuesdays);
  await moveOne(1, "03-17");
  await moveFrom(2, "03-24");
  expect(await moveFrom(1, "03-18")).toEqual(["03-18", "03-25", "04-01", "04-08"]);
});

test("a session that followed the others by a week takes no further week from them", async () => {
  const { moveOne, moveFrom } = await seriesOf(tuesdays);
  await moveFrom(2, "03-30");
  await moveOne(1, "03-23");
  expect(await moveFrom(1, "03-24")).toEqual(["03-24", "03-31", "04-07", "04-14"]);
});

test("a series of two weekdays keeps its pattern", async () => {
  const { moveFrom } = await seriesOf({
    date: "2027-03-08",
    repeat: { rule: "weekdays", weekdays: [1, 4], until: "2027-03-18" },
  });
  expect(await moveFrom(2, "03-16")).toEqual(["03-16", "03-19"]);
  expect(await moveFrom(0, "03-10")).toEqual(["03-10", "03-13", "03-17", "03-20"]);
});

test("a monthly series that slips over a month's end skips no month", async () => {
  const { moveOne, moveFrom } = await seriesOf({
    date: "2027-03-31",
    repeat: { rule: "monthly", until: "2027-06-30" },
  });
  await moveOne(1, "05-01");
  await moveFrom(2, "06-01");
  expect(await moveFrom(1, "05-02")).toEqual(["05-02", "06-02", "07-02"]);
});

test.each([
  { repeat: { rule: "daily", until: "2027-03-11" }, resumed: "03-13", dates: ["03-10", "03-14", "03-15"] },
  {
    repeat: { ...tuesdays.repeat, until: "2027-03-23" },
    resumed: "03-25",
    dates: ["03-10", "03-24", "03-31"],
  },
  { repeat: { rule: "monthly", until: "2027-05-09" }, resumed: "05-12", dates: ["03-10", "05-10", "06-10"] },
])("a $repeat.rule series keeps a pause", async ({ repeat, resumed, dates }) => {
  const { moveFrom } = await seriesOf({ date: "2027-03-09", repeat });
  await moveFrom(1, resumed);
  expect(await moveFrom(0, "03-10")).toEqual(dates);
});
