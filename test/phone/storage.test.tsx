import { randomUUID } from "node:crypto";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { configureStore } from "@reduxjs/toolkit";
import { copyKeys } from "../../frontend/src/api/copies/copyKeys";
import { saveCopies } from "../../frontend/src/api/copies/saveCopies";
import { tokenStore } from "../../frontend/src/device/tokenStore";
import { copyStorage } from "../../frontend/src/store/copyStorage";
import { copiesReducer } from "../../frontend/src/store/savedCopies";
import { phone, quickActions } from "./support/expoModules";
import { sampleAnswers } from "./support/sampleAnswers";
import { sampleRows } from "./support/sampleRows";
import { routes } from "@studiolo/contract/routeTable";
import { eachDay } from "@studiolo/contract/time";

const fiveWeeks = { from: "2027-02-22", to: "2027-03-29" };

/** What a manager's app fetches in a studio of 50,000 sessions a year, with 8 bookings in each. */
function answersOfLargeStudio() {
  const rows = sampleRows("manager");
  const studioId = rows.studio.id;
  const [session] = rows.sessions;
  rows.bookings = Array.from({ length: 8 }, () => rows.bookingIn(session));
  const register = routes.getSession.output.parse(sampleAnswers(rows).getSession({ sessionId: session.id }));
  const days = eachDay(fiveWeeks);
  const free = [
    { from: "08:00", to: "11:00" },
    { from: "12:00", to: "17:00" },
    { from: "18:00", to: "22:00" },
  ];
  const call = (route) => ({ route, request: { studioId, ...fiveWeeks } });
  return [
    [call(routes.listSessions), { items: days.flatMap((date) => Array(137).fill({ ...session, date })) }],
    [
      call(routes.listFreeTime),
      {
        items: days.flatMap((date) => Array(80).fill({ trainerId: rows.trainer.id, date, free })),
        closedDays: [],
        timeOff: [],
      },
    ],
    [
      call(routes.listRegisters),
      { items: Array.from({ length: 274 }, () => ({ ...register, id: randomUUID() })) },
    ],
  ];
}

test("a large studio's copies all fit, and even three such studios stay inside Android's limits", async () => {
  const store = configureStore({
    reducer: { copies: copiesReducer },
    middleware: (defaults) => defaults({ serializableCheck: false, immutableCheck: false }),
  });
  const storage = copyStorage();
  const studios = [answersOfLargeStudio(), answersOfLargeStudio(), answersOfLargeStudio()];
  for (const answers of studios) {
    jest.setSystemTime(Date.now() + 60_000);
    for (const [call, answer] of answers) store.dispatch(saveCopies(call, answer, new Date().toISOString()));
    await storage.setItem("copies", store.getState().copies);
  }

  const pairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const sizes = pairs.map((pair) => Buffer.byteLength(pair.join("")));
  expect(Math.max(...sizes)).toBeLessThan(1_000_000);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(4_500_000);

  const [[{ route, request }]] = studios.at(-1);
  const keys = Object.keys((await copyStorage().getItem("copies")).byKey);
  expect(keys).toEqual(expect.arrayContaining(copyKeys(route, request)));
  expect(keys.filter((key) => key.includes(request.studioId))).toHaveLength(36 + 36 + 274);
});

test("a token that the keychain kept from an earlier install is thrown away", async () => {
  await tokenStore.save("a token");
  expect(await tokenStore.read()).toBe("a token");
  await AsyncStorage.clear();
  expect(await tokenStore.read()).toBeNull();
  expect(phone.keychain.size).toBe(0);
});

test("the quick action of a cold start is handed over once", () => {
  quickActions.initial = { id: "today" };
  const { watchQuickActions } = jest.requireActual("../../frontend/src/device/quickActions");
  const handler = jest.fn();
  watchQuickActions(handler)();
  watchQuickActions(handler)();
  expect(handler.mock.calls).toEqual([["today"]]);
});
