import type { Day, DayRange } from "@studiolo/contract/time";
import { rangeText } from "@studiolo/contract/wording";
import { useState, type ReactNode } from "react";
import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { Page } from "../components/Page";
import { Text } from "../components/Text";
import { MonthPicker } from "../schedule/MonthPicker";
import { ClosureSheet } from "./ClosureSheet";
import { lengthText } from "./lengthText";

/** A first tap chooses one day, a second stretches it to a range, and a third starts again. */
function withTap(range: DayRange | undefined, day: Day): DayRange {
  if (!range || range.from !== range.to) return { from: day, to: day };
  return day < range.from ? { from: day, to: range.to } : { from: range.from, to: day };
}

export function CloseStudioScreen(): ReactNode {
  const [range, setRange] = useState<DayRange>();
  const [isReviewing, setIsReviewing] = useState(false);
  const footer = (
    <>
      <Text kind="label" align="center" aria-live="polite">
        {range ? `${rangeText(range)} · ${lengthText(range)}` : "No days chosen yet"}
      </Text>
      <Button label="See what changes" disabled={!range} onPress={() => setIsReviewing(true)} />
    </>
  );
  return (
    <Page
      area="Closed days"
      title="Close the studio"
      lead="Tap the first closed day, then the last."
      narrow
      footer={footer}
    >
      <Card holdsWeek>
        <MonthPicker chosen={range} onPick={(day) => setRange(withTap(range, day))} />
      </Card>
      {range && isReviewing && <ClosureSheet range={range} onClose={() => setIsReviewing(false)} />}
    </Page>
  );
}
