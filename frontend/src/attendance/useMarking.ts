import { isMarked, type RegisterRow } from "@studiolo/contract/attendance/register";
import type { AttendanceMark } from "@studiolo/contract/attendance/routes";
import type { Booking } from "@studiolo/contract/bookings/routes";
import { startTransition, useCallback, useRef, useState } from "react";
import { showToast } from "../components/overlays/overlayState";
import { lightTap } from "../device/haptics";
import { useRegister } from "../sessions/api";
import { useMarkBookings } from "./api";

type MarkStatus = AttendanceMark["status"];
type ShownRow = RegisterRow & { isBeingSaved?: boolean };
export type Mark = (rows: ShownRow[], status: MarkStatus) => Promise<void>;

interface Marking {
  /** With the marks that are still on their way. */
  rows: ShownRow[];
  /** Offers Undo afterwards. */
  mark: Mark;
  /** Whose marks could not be saved. The next mark's toast soon replaces the one that said so. */
  failedNames: string[];
  retryFailed(): Promise<unknown>;
}

const outcomes: Record<MarkStatus, string> = {
  pending: "not confirmed",
  confirmed: "confirmed",
  attended: "attended",
  noshow: "marked no-show",
};

/** A row that was still being saved did not know its pass, so that is left to the server. */
function marksThatUndo(rows: ShownRow[]): AttendanceMark[] {
  return rows.flatMap(({ id, status, passId, isBeingSaved }) =>
    status === "cancelled"
      ? []
      : [{ bookingId: id, status, passId: isBeingSaved ? undefined : passId, isUndo: true }],
  );
}

/** A first mark never overwrites one that another phone has made in the meantime. */
function markFor(row: RegisterRow, status: MarkStatus): AttendanceMark {
  return { bookingId: row.id, status, onlyFrom: isMarked(row) ? undefined : ["pending", "confirmed"] };
}

export function useMarking(sessionId: string, savedRows: RegisterRow[]): Marking {
  const markBookings = useMarkBookings();
  const cache = useRegister.useCache();
  const [unsaved, setUnsaved] = useState<AttendanceMark[]>([]);
  const [failed, setFailed] = useState<AttendanceMark[]>([]);
  const lastWrite = useRef<Promise<unknown>>(Promise.resolve());

  const send = useCallback(
    async (marks: AttendanceMark[]): Promise<Map<string, Booking>> => {
      lightTap();
      startTransition(() => setUnsaved((earlier) => [...earlier, ...marks]));
      // One at a time, so that a correction cannot overtake the tap that it corrects.
      const write = lastWrite.current.then(() => markBookings({ marks }));
      lastWrite.current = write.catch(() => undefined);
      const isOfAnother = (other: AttendanceMark): boolean =>
        !marks.some(({ bookingId }) => bookingId === other.bookingId);
      try {
        const saved = new Map((await write).items.map((booking) => [booking.id, booking]));
        cache.edit({ sessionId }, ({ bookings }) =>
          bookings?.forEach((row) => Object.assign(row, saved.get(row.id))),
        );
        setFailed((all) => all.filter(isOfAnother));
        return saved;
      } catch (error) {
        setFailed((all) => [...all.filter(isOfAnother), ...marks]);
        throw error;
      } finally {
        setUnsaved((all) => all.filter((waiting) => !marks.includes(waiting)));
      }
    },
    [markBookings, cache, sessionId],
  );

  const mark = useCallback<Mark>(
    async (rows, status) => {
      const saved = await send(rows.map((row) => markFor(row, status)));
      const changed = rows.filter(({ id }) => saved.get(id)?.status === status);
      const [first] = changed;
      if (!first) return showToast("A colleague has already marked this", { tone: "neutral" });
      const outcome = isMarked(first) && !isMarked({ status }) ? "is unmarked again" : outcomes[status];
      const undo = { label: "Undo", onPress: () => send(marksThatUndo(changed)) };
      showToast(`${changed.length === 1 ? first.name : changed.length} ${outcome}`, { action: undo });
    },
    [send],
  );

  const statuses = new Map(unsaved.map(({ bookingId, status }) => [bookingId, status]));
  // Untouched rows keep their identity, so that a mark redraws one line.
  const rows = savedRows.map((row) => {
    const status = statuses.get(row.id);
    return status ? { ...row, status, isBeingSaved: true } : row;
  });
  const stillFailed = failed.flatMap((lost) => {
    const row = rows.find(({ id }) => id === lost.bookingId);
    return row && row.status !== "cancelled" && row.status !== lost.status ? [{ lost, name: row.name }] : [];
  });
  return {
    rows,
    mark,
    failedNames: stillFailed.map(({ name }) => name),
    retryFailed: () => send(stillFailed.map(({ lost }) => lost)),
  };
}
