import type { Route } from "@studiolo/contract/route";
import { type Day } from "@studiolo/contract/time";
import { useMemo } from "react";
import { shallowEqual } from "react-redux";
import { useAppSelector, useMembership } from "../../store/hooks";
import { presentDay } from "../../store/minuteClock";
import { isFailure } from "../failure";
import { copiedRoutes } from "./copiedRoutes";
import { copyKeys } from "./copyKeys";

function answerFrom(route: Route, texts: (string | undefined)[]): unknown {
  if (texts.length === 0 || !texts.every((text) => text !== undefined)) return undefined;
  const parts = texts.map((text): unknown => JSON.parse(text));
  // A copy that an earlier release saved in another shape counts as missing.
  if (!parts.every((part) => route.output.safeParse(part).success)) return undefined;
  return copiedRoutes.get(route)?.byDay?.join(parts) ?? parts[0];
}

/** What the device has kept for a request that the server has not answered. A null request needs nothing. */
export function useSavedCopy(
  route: Route,
  request: object | null,
  lastError: unknown,
  isAhead: boolean = false,
): unknown {
  const rule = copiedRoutes.get(route);
  const wasRefused = isFailure(lastError) && lastError.kind === "refused";
  const wanted = rule && request && !wasRefused ? JSON.stringify(request) : null;
  const keys = useMemo(() => (wanted ? copyKeys(route, JSON.parse(wanted) as object) : []), [route, wanted]);
  const texts = useAppSelector(({ connection, copies }) => {
    const mayShow = (rule?.drawsAtOnce && !isAhead) || connection.isOffline || lastError !== undefined;
    return mayShow ? keys.map((key) => copies.byKey[key]?.json) : [];
  }, shallowEqual);
  const answer = useMemo(() => answerFrom(route, texts), [route, texts]);
  const timeZone = useMembership()?.studio.timeZone;
  if (!answer || !rule?.isOfOneDay || !timeZone) return answer;
  return (answer as { date: Day }).date === presentDay(timeZone) ? answer : undefined;
}
