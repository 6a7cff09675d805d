import { createAction, type UnknownAction } from "@reduxjs/toolkit";
import type { Instant } from "@studiolo/contract/time";

/** One answer of the server, or one day of it, kept for use offline. */
export interface SavedCopy {
  /** Kept as text, so that a start parses only what a screen shows. */
  json: string;
  bytes: number;
  askedAt: Instant;
  keepUntil: Instant;
}

export interface CopiesState {
  byKey: Record<string, SavedCopy>;
}

// Android's AsyncStorage holds 6 MB in all, and cannot read back a value of about 2 MB.
export const copyLimits = { totalBytes: 4_000_000, entryBytes: 1_000_000 };

export const copiesSaved = createAction<{ copies: CopiesState["byKey"]; now: Instant }>("copies/saved");
export const copiesDropped = createAction<string[]>("copies/dropped");
export const allCopiesDropped = createAction("copies/allDropped");

/** The newest that fit. Among those of one request, the later days give way. */
function withinLimits(copies: CopiesState["byKey"], now: Instant): CopiesState["byKey"] {
  const candidates = Object.entries(copies)
    .filter(([, copy]) => copy.keepUntil > now && copy.bytes <= copyLimits.entryBytes)
    .sort(
      ([, one], [, other]) =>
        Date.parse(other.askedAt) - Date.parse(one.askedAt) ||
        Date.parse(one.keepUntil) - Date.parse(other.keepUntil),
    );
  const kept: CopiesState["byKey"] = {};
  let room = copyLimits.totalBytes;
  for (const [key, copy] of candidates) {
    if (copy.bytes > room) continue;
    kept[key] = copy;
    room -= copy.bytes;
  }
  return kept;
}

export function copiesReducer(state: CopiesState = { byKey: {} }, action: UnknownAction): CopiesState {
  if (copiesSaved.match(action)) {
    // A slow answer must not replace one that was asked for after it.
    const newer = Object.entries(action.payload.copies).filter(
      ([key, copy]) =>
        copy.askedAt >= (state.byKey[key]?.askedAt ?? "") || isAhead(state.byKey[key], action.payload.now),
    );
    return { byKey: withinLimits({ ...state.byKey, ...Object.fromEntries(newer) }, action.payload.now) };
  }
  if (copiesDropped.match(action)) {
    const others = Object.entries(state.byKey).filter(([key]) => !action.payload.includes(key));
    return { byKey: Object.fromEntries(others) };
  }
  return allCopiesDropped.match(action) ? { byKey: {} } : state;
}

/** Saved while the device's clock ran fast. */
function isAhead(copy: SavedCopy | undefined, now: Instant): boolean {
  return copy !== undefined && copy.askedAt > now;
}
