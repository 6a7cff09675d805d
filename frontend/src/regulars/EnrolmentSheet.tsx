import type { Booking } from "@studiolo/contract/bookings/routes";
import { countText } from "@studiolo/contract/wording";
import { useState, type ReactNode } from "react";
import { Loaded } from "../components/Loaded";
import { showToast } from "../components/overlays/overlayState";
import { Sheet } from "../components/overlays/Sheet";
import { Segments } from "../components/Segments";
import { sessionCountText } from "../sessions/sessionWording";
import { useStudio } from "../store/hooks";
import { useEnrol, useLeaveSeries, useSeriesDates } from "./api";
import { EnrolPanel } from "./EnrolPanel";
import { LeavePanel } from "./LeavePanel";

const aims = [
  { value: "enrol", label: "Enrol" },
  { value: "leave", label: "Leave" },
] as const;

interface EnrolmentSheetProps {
  /** The first session to show of its series. */
  sessionId: string;
  clientId?: string;
  clientName: string;
  onClose(): void;
  onEnrolled?(bookings: Booking[]): void;
}

export function EnrolmentSheet({
  sessionId,
  clientId,
  clientName,
  onClose,
  onEnrolled,
}: EnrolmentSheetProps): ReactNode {
  const { words } = useStudio();
  const enrol = useEnrol();
  const leaveSeries = useLeaveSeries();
  const [chosenAim, setChosenAim] = useState<"enrol" | "leave">();

  async function enrolInRest(): Promise<void> {
    const { items } = await enrol({ sessionId, clientId });
    onClose();
    showToast(`${sessionCountText(items.length, words)} booked`);
    onEnrolled?.(items);
  }

  async function leave(fromSessionId: string): Promise<void> {
    const { cancelled } = await leaveSeries({ sessionId: fromSessionId, clientId });
    onClose();
    showToast(`${countText(cancelled, "booking")} cancelled`);
  }

  return (
    <Sheet title="Rest of the series" lead={`For ${clientName}`} onClose={onClose}>
      <Loaded reading={useSeriesDates({ sessionId, clientId })}>
        {({ items }) => {
          const booked = items.filter((date) => date.mayLeave);
          if (booked.length === 0) return <EnrolPanel dates={items} onEnrol={enrolInRest} />;
          const aim = chosenAim ?? (items.some((date) => date.state === "open") ? "enrol" : "leave");
          return (
            <>
              <Segments spoken="Enrol or leave" options={aims} value={aim} onChange={setChosenAim} />
              {aim === "enrol" ? (
                <EnrolPanel dates={items} onEnrol={enrolInRest} />
              ) : (
                <LeavePanel dates={booked} onLeave={leave} />
              )}
            </>
          );
        }}
      </Loaded>
    </Sheet>
  );
}
