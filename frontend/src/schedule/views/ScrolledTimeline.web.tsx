import type { ReactNode } from "react";
import { Timeline, type TimelineProps } from "react-native-calendars";

/** The timeline reports its offset when a drag ends, which a browser never tells it. */
export function ScrolledTimeline(props: TimelineProps): ReactNode {
  return (
    <div
      style={{ display: "contents" }}
      onScrollCapture={({ target }) => props.onChangeOffset?.((target as HTMLElement).scrollTop)}
    >
      <Timeline {...props} />
    </div>
  );
}
