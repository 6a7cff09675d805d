import { routes } from "@studiolo/contract/routeTable";
import { addDays, type Day } from "@studiolo/contract/time";
import { keptDays } from "../api/copies/saveCopies";
import { fetchAnswer } from "../api/fetchAnswer";
import type { Sync } from "../api/useBackgroundSync";

// A larger studio changes more often and costs more to fetch: the usual one rests 15 seconds, a large one minutes.
const restPerSessionMs = 30;

export const studioCopyTopics = [...routes.listRegisters.topics, "staff", "services"] as const;

/** Fetching is enough: every answer of these routes is kept on its way in. */
export function refreshStudioCopies(studioId: string, today: Day): Sync {
  return async (dispatch) => {
    const days = { studioId, from: addDays(today, -keptDays.back), to: addDays(today, keptDays.ahead) };
    const [sessions] = await Promise.all([
      dispatch(fetchAnswer(routes.listSessions, days)),
      dispatch(fetchAnswer(routes.listFreeTime, days)),
      dispatch(fetchAnswer(routes.listRegisters, { studioId, from: today, to: addDays(today, 1) })),
      dispatch(fetchAnswer(routes.getToday, { studioId })),
      dispatch(fetchAnswer(routes.listStaff, { studioId })),
      dispatch(fetchAnswer(routes.listServices, { studioId })),
    ]);
    return sessions.items.length * restPerSessionMs;
  };
}
