import { scheduleRoutes } from "@studiolo/contract/schedule/routes";
import { trainerScope } from "../platform/actor";
import type { Feature } from "../platform/feature";
import { read, write } from "../platform/http/handlers";
import { listSessions } from "../sessions/listSessions";
import { finishCall, listCalls } from "./calls";
import { previewCancellation } from "./cancelSessions";
import { selectSessions } from "./storedSessions";

/** Saving a session is bound in `requests`, as a trainer's save becomes one. */
export const scheduleFeature: Feature = {
  handlers: [
    read(scheduleRoutes.listSessions, listSessions),
    read(scheduleRoutes.previewCancellation, async (context, actor, input) => {
      const { reached } = await selectSessions(context, { ...input, askedBy: trainerScope(actor) });
      return previewCancellation(context, reached);
    }),
    read(scheduleRoutes.listCalls, (context, _actor, wish) => listCalls(context, wish)),
    write(scheduleRoutes.finishCall, async (tx, _actor, { clientId }) => {
      await finishCall(tx, clientId);
      return {};
    }),
  ],
};
