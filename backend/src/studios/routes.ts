import { studiosRoutes } from "@studiolo/contract/studios/routes";
import { lockedTransaction } from "../db/lockedTransaction";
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
      return actOnce(call, (remember) =>
        lockedTransaction(runtime.pool, `account ${caller.userId}`, async (db, send) => {
          const studio = await registerStudio({ db, now: runtime.clock.now() }, caller, input);
          return remember(send, describeStudio(runtime.settings, studio));
        }),
      );
    }),
    handle(studiosRoutes.checkSlug, ({ runtime, input }) => checkSlug(runtime.db, input.wanted)),
    handle(studiosRoutes.findStudios, ({ runtime, input }) => findStudios(runtime, input.query)),
    read(studiosRoutes.getStudio, async ({ runtime, studio }) => describeStudio(runtime.settings, studio)),
    write(studiosRoutes.updateStudio, (tx, _actor, input) => updateStudio(tx, input)),
  ],
};
