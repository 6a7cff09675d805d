import { isMarked, type RegisterRow } from "@studiolo/contract/attendance/register";
import type { AttendanceMark } from "@studiolo/contract/attendance/routes";
import { useRef, useState } from "react";
import { showToast } from "../components/overlays/overlayState";
import { lightTap } from "../device/haptics";
import { useMarkBookings, useRegister } from "./api";

type MarkStatus = AttendanceMark["status"];
export type Mark = (rows: RegisterRow[], status: MarkStatus) => Promise<void>;

const outcomes: Record<MarkStatus, string> = {
  pending: "not confirmed",
  confirmed: "confirmed",
  attended: "attended",
  noshow: "marked no-show",
};

function presentMarks(rows: RegisterRow[]): AttendanceMark[] {
  return rows.flatMap(({ id, status, passId }) =>
    status === "cancelled" ? [] : [{ bookingId: id, status, passId }],
  );
}

/** A first mark never overwrites one that another phone has made in the meantime. */
function markFor(row: RegisterRow, status: MarkStatus): AttendanceMark {
  return { bookingId: row.id, status, onlyFrom: isMarked(row) ? undefined : ["pending", "confirmed"] };
}

/** A register's rows with the marks that are still on their way, and the function that marks them with Undo. */
export function useMarking(sessionId: string, savedRows: RegisterRow[]): { rows: RegisterRow[]; mark: Mark } {
  const markBookings = useMarkBookings();
  const cache = useRegister.useCache();
  const [unsaved, setUnsaved] = useState<AttendanceMark[]>([]);
  const lastWrite = useRef<Promise<unknown>>(Promise.resolve());

  async function send(marks: AttendanceMark[]): Promise<void> {
    lightTap();
    setUnsaved((earlier) => [...earlier, ...marks]);
    // One at a time, so that a correction cannot overtake the tap that it corrects.
    const write = lastWrite.current.then(() => markBookings({ marks }));
    lastWrite.current = write.catch(() => undefined);
    try {
      const saved = new Map((await write).items.map((booking) => [booking.id, booking]));
      cache.edit({ sessionId }, ({ bookings }) =>
        bookings?.forEach((row) => Object.assign(row, saved.get(row.id))),
      );
    } finally {
      setUnsaved((all) => all.filter((waiting) => !marks.includes(waiting)));
    }
  }

  const mark: Mark = async (rows, status) => {
    const before = presentMarks(rows);
    await send(rows.map((row) => markFor(row, status)));
    const who = rows.length === 1 ? rows[0]?.name : rows.length;
    showToast(`${who} ${outcomes[status]}`, { action: { label: "Undo", onPress: () => send(before) } });
  };

  const statuses = new Map(unsaved.map(({ bookingId, status }) => [bookingId, status]));
  return { rows: savedRows.map((row) => ({ ...row, status: statuses.get(row.id) ?? row.status })), mark };
}
