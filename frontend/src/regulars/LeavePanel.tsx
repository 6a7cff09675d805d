import type { SeriesDate } from "@studiolo/contract/regulars/routes";
import { countText, momentText } from "@studiolo/contract/wording";
import { useState, type ReactNode } from "react";
import { FieldFrame } from "../components/forms/FieldFrame";
import { SelectBox } from "../components/forms/SelectBox";
import { CommitButton } from "../myBookings/CommitButton";
import { useStudio } from "../store/hooks";

interface LeavePanelProps {
  /** The booked dates that can still be cancelled. */
  dates: SeriesDate[];
  onLeave(fromSessionId: string): Promise<void>;
}

export function LeavePanel({ dates, onLeave }: LeavePanelProps): ReactNode {
  const { timeZone } = useStudio().studio;
  const [chosenId, setChosenId] = useState<string>();
  const first = dates.find((date) => date.sessionId === chosenId) ?? dates[0];
  if (!first) return null;
  return (
    <>
      <FieldFrame
        label="Leave from"
        hint="This date and all later ones are cancelled, and their places go to others."
      >
        <SelectBox
          spoken="Leave from"
          options={dates.map(({ sessionId, start }) => ({
            value: sessionId,
            label: momentText(start, timeZone),
          }))}
          value={first.sessionId}
          onChange={setChosenId}
        />
      </FieldFrame>
      <CommitButton
        label={`Cancel ${countText(dates.length - dates.indexOf(first), "booking")}`}
        kind="danger"
        onPress={() => onLeave(first.sessionId)}
      />
    </>
  );
}
