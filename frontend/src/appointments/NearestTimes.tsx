import { freeTimeText } from "@studiolo/contract/appointments/freeTimeText";
import type { FreeTime } from "@studiolo/contract/appointments/routes";
import type { ReactNode } from "react";
import { Banner } from "../components/Banner";
import { Chip } from "../components/Chip";
import { Column, Row } from "../components/layout";

interface NearestTimesProps {
  times: FreeTime[];
  onChoose(freeTime: FreeTime): unknown;
}

/** The way on for someone whose time was refused. */
export function NearestTimes({ times, onChoose }: NearestTimesProps): ReactNode {
  const wayOn = times.length > 0 ? "These are the nearest free times." : "Nothing near it is free either.";
  return (
    <Column gap="tight" testID="nearest-times">
      <Banner tone="caution" text={`That time is not free. ${wayOn}`} />
      <Row wrap>
        {times.map((free) => (
          <Chip
            key={freeTimeText(free)}
            role="button"
            label={freeTimeText(free)}
            onPress={() => onChoose(free)}
          />
        ))}
      </Row>
    </Column>
  );
}
