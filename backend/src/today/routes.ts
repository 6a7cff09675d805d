import { todayRoutes } from "@studiolo/contract/today/routes";
import type { Feature } from "../platform/feature";
import { read } from "../platform/http/handlers";
import { getToday } from "./getToday";
import { listChanges } from "./listChanges";
import { listWaiting } from "./listWaiting";

export const todayFeature: Feature = {
  handlers: [
    read(todayRoutes.getToday, getToday),
    read(todayRoutes.listWaiting, listWaiting),
    read(todayRoutes.listChanges, listChanges),
  ],
};
