import type { SeriesDate } from "@studiolo/contract/regulars/routes";
import { dayOf } from "@studiolo/contract/time";
import { dayText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { Banner } from "../components/Banner";
import { Fact } from "../components/Fact";
import { Column, Row } from "../components/layout";
import { StatusPill } from "../components/StatusPill";
import { Text } from "../components/Text";
import { CommitButton } from "../myBookings/CommitButton";
import { sessionCountText } from "../sessions/sessionWording";
import { useStudio } from "../store/hooks";
import type { Tone } from "../theme";

const mostPills = 24;

function DateGroup({ title, tone, dates }: { title: string; tone: Tone; dates: SeriesDate[] }): ReactNode {
  const { timeZone } = useStudio().studio;
  const labelOf = (date: SeriesDate): string => dayText(dayOf(date.start, timeZone));
  const last = dates.at(-1);
  if (!last) return null;
  return (
    <Column gap="tight" role="group" aria-label={title}>
      <Text kind="caps">
        {title} · {dates.length}
      </Text>
      <Row wrap gap="hair">
        {dates.slice(0, mostPills).map((date) => (
          <StatusPill key={date.sessionId} label={labelOf(date)} tone={tone} />
        ))}
        {dates.length > mostPills && (
          <Text kind="detail">
            and {dates.length - mostPills} more, until {labelOf(last)}
          </Text>
        )}
      </Row>
    </Column>
  );
}

export function EnrolPanel({ dates, onEnrol }: { dates: SeriesDate[]; onEnrol(): Promise<void> }): ReactNode {
  const { words, money } = useStudio();
  const inState = (state: SeriesDate["state"]): SeriesDate[] => dates.filter((date) => date.state === state);
  const open = inState("open");
  return (
    <>
      <DateGroup title="Will be booked" tone="good" dates={open} />
      <DateGroup title="Full, so left out" tone="caution" dates={inState("full")} />
      <DateGroup title="Already booked" tone="neutral" dates={inState("booked")} />
      {open.length === 0 ? (
        <Banner tone="neutral" text="There is no further date to book." />
      ) : (
        <>
          <Fact label="Total without a pass" value={money(open.reduce((sum, date) => sum + date.price, 0))} />
          <CommitButton label={`Book ${sessionCountText(open.length, words)}`} onPress={onEnrol} />
        </>
      )}
    </>
  );
}
