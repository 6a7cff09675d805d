import { isBeforeCancelDeadline } from "@studiolo/contract/bookings/deadlines";
import { deadlineText } from "@studiolo/contract/bookings/wording";
import type { StudioBrief } from "@studiolo/contract/studios/routes";
import type { Instant } from "@studiolo/contract/time";
import { useEffect, type ReactNode } from "react";
import { useRefetch } from "../api/useRefetch";
import { afterPaint } from "../components/afterPaint";
import { Banner } from "../components/Banner";
import { useNow } from "../store/hooks";

/** The cancel deadline, shown before booking. */
export function DeadlineNote({ start, studio }: { start: Instant; studio: StudioBrief }): ReactNode {
  const now = useNow();
  const refetchStudio = useRefetch(["studio"]);
  // A client's socket does not hear of changed settings.
  useEffect(() => afterPaint(refetchStudio), [refetchStudio]);
  const text = deadlineText(start, studio, now);
  if (isBeforeCancelDeadline(start, studio.cancelHours, now))
    return <Banner tone="neutral" icon="clock" text={text} />;
  return <Banner tone="caution" text={`${text} A booking made now is final.`} />;
}
