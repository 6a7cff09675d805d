import { scheduleRoutes } from "@studiolo/contract/schedule/routes";
import type { Feature } from "../platform/feature";
import { read, write } from "../platform/http/handlers";
import { listSessions } from "../sessions/listSessions";
import { createSessions } from "./createSessions";

export const scheduleFeature: Feature = {
  handlers: [
    read(scheduleRoutes.listSessions, listSessions),
    write(scheduleRoutes.createSessions, (tx, _actor, input) => createSessions(tx, input)),
  ],
};
