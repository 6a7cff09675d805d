import { addDays, addMinutes, eachDay, type DayRange, type Instant } from "@studiolo/contract/time";
import type { List } from "@studiolo/contract/values";
import { copiesDropped, copiesSaved, type SavedCopy } from "../../store/savedCopies";
import type { AppThunk } from "../../store/thunk";
import type { ServerCall } from "../serverCall";
import { copiedRoutes, type CopyRule } from "./copiedRoutes";
import { copyKey, copyKeys, dayKey } from "./copyKeys";

export const keptDays = { back: 7, ahead: 28 };

interface Part {
  key: string;
  answer: unknown;
  keepUntil?: Instant;
}

function partsOf({ route, request }: ServerCall, rule: CopyRule, answer: unknown): Part[] {
  const { byDay, itemsAs, itemsOnly } = rule;
  if (byDay) {
    return eachDay(request as DayRange).map((day) => ({
      key: dayKey(route, request, day),
      answer: byDay.dayOf(answer, day),
      // By noon in UTC, the day before has ended in every zone.
      keepUntil: `${addDays(day, keptDays.back + 1)}T12:00:00.000Z`,
    }));
  }
  const isLaterPage = "after" in request && request.after !== undefined;
  const whole = itemsOnly || isLaterPage ? [] : [{ key: copyKey(route, request), answer }];
  if (!itemsAs) return whole;

  const { studioId } = request as { studioId?: string };
  const items = (answer as List<{ id: string }>).items.map((item) => ({
    key: copyKey(itemsAs.route, { studioId, [itemsAs.idName]: item.id }),
    answer: item,
  }));
  return [...whole, ...items];
}

function toCopy({ key, answer, keepUntil }: Part, askedAt: Instant): SavedCopy {
  const json = JSON.stringify(answer);
  return {
    json,
    bytes: new TextEncoder().encode(key + json).length,
    askedAt,
    keepUntil: keepUntil ?? addMinutes(askedAt, keptDays.back * 24 * 60),
  };
}

export function saveCopies(call: ServerCall, answer: unknown, askedAt: Instant): AppThunk<void> {
  return (dispatch) => {
    const rule = copiedRoutes.get(call.route);
    if (!rule) return;
    const copies = partsOf(call, rule, answer).map((part) => [part.key, toCopy(part, askedAt)]);
    dispatch(copiesSaved({ copies: Object.fromEntries(copies), now: new Date().toISOString() }));
  };
}

export function dropCopies({ route, request }: ServerCall): AppThunk<void> {
  return (dispatch) => {
    if (copiedRoutes.has(route)) dispatch(copiesDropped(copyKeys(route, request)));
  };
}
