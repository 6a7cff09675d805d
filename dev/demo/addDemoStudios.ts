import { systemClock } from "../../backend/src/platform/runtime";
import { startWithStandIns } from "../startWithStandIns";
import { addNews } from "./addNews";
import { fillDiary } from "./fillDiary";
import { openDemoStudio, type DemoStudio } from "./openDemoStudio";
import { plans } from "./plans";
import { workADay } from "./workADay";
import { addDays, addMinutes, dayOf, eachDay, toInstant } from "@studiolo/contract/time";

const zone = "Europe/Berlin";

/** Lives through the last two weeks by the API alone, on a clock of its own, so every figure is a true one. */
export async function addDemoStudios(databaseUrl: string): Promise<void> {
  const today = dayOf(systemClock.now(), zone);
  const range = { from: addDays(today, -14), to: addDays(today, 28) };
  let now = toInstant(range.from, "07:00", zone);
  const server = await startWithStandIns({
    settings: { databaseUrl },
    providers: { clock: { now: () => now } },
  });

  try {
    const studios: DemoStudio[] = [];
    for (const plan of plans) {
      // The app opens on the oldest studio.
      now = addMinutes(now, 1);
      studios.push(await openDemoStudio(server.url, plan, range));
    }
    await Promise.all(studios.map((studio) => fillDiary(studio, { ...range, to: addDays(today, 9) })));
    for (const day of eachDay({ ...range, to: addDays(today, -1) })) {
      now = toInstant(day, "20:45", zone);
      await Promise.all(studios.map((studio) => workADay(studio, day)));
    }
    now = systemClock.now();
    for (const studio of studios) await addNews(studio, today);
  } finally {
    await server.stop();
  }
}
