import { setImmediate } from "node:timers/promises";
import { expect, test } from "vitest";
import { oneListAtATime } from "./oneListAtATime";

test("lists are held one at a time, and a studio with many lets another in between", async () => {
  const steps = [];
  const { run } = oneListAtATime({
    async run({ studio }) {
      steps.push(`${studio.id} begins`);
      await setImmediate();
      steps.push("ends");
    },
  });
  await Promise.all(["busy", "busy", "other"].map((id) => run({ studio: { id } })));
  expect(steps).toEqual(["busy begins", "ends", "other begins", "ends", "busy begins", "ends"]);
});
