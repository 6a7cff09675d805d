import { studiosRoutes } from "@studiolo/contract/studios/routes";
import { lockedTransaction } from "../db/lockedTransaction";
import { saveAnswer } from "../db/saveAnswer";
import type { Feature } from "../platform/feature";
import { actOnce } from "../platform/http/actOnce";
import { handle, read, write } from "../platform/http/handlers";
import { describeStudio } from "./describeStudio";
import { findStudios } from "./findStudios";
import { registerStudio } from "./registerStudio";
import { checkSlug } from "./slugs";
import { updateStudio } from "./updateStudio";

export const studiosFeature: Feature = {
  handlers: [
    handle(studiosRoutes.registerStudio, (call) => {
      const { runtime, caller, input } = call;
      // There is no studio to lock yet, so a retry waits on its owner.
      return actOnce(call, (key) =>
        lockedTransaction(runtime.pool, `account ${caller.userId}`, async (db, send) => {
          const studio = await registerStudio({ db, now: runtime.clock.now() }, caller, input);
          const answer = describeStudio(runtime.settings, studio);
          if (key) send(saveAnswer({ answer: JSON.stringify(answer), ...key }));
          return answer;
        }),
      );
    }),
    handle(studiosRoutes.checkSlug, ({ runtime, input }) => checkSlug(runtime.db, input.wanted)),
    handle(studiosRoutes.findStudios, ({ runtime, input }) => findStudios(runtime, input.query)),
    read(studiosRoutes.getStudio, async ({ runtime, studio }) => describeStudio(runtime.settings, studio)),
    write(studiosRoutes.updateStudio, (tx, _actor, input) => updateStudio(tx, input)),
  ],
};
