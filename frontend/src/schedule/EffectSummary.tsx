import type { ChangeEffect } from "@studiolo/contract/schedule/shapes";
import { countText, momentText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import type { IconName } from "../components/Icon";
import { RowList } from "../components/ListRow";
import { sessionCountText } from "../sessions/sessionWording";
import { useStudio } from "../store/hooks";
import { EffectRow } from "./EffectRow";

interface SessionsEffectProps {
  sessions: ChangeEffect["sessions"];
  fate: string;
  icon?: IconName;
  detail?: string;
}

export function SessionsEffect({
  sessions,
  fate,
  icon = "x-circle",
  detail,
}: SessionsEffectProps): ReactNode {
  const { studio, words } = useStudio();
  return (
    <EffectRow
      icon={icon}
      title={`${sessions.length === 0 ? `No ${words.sessions}` : sessionCountText(sessions.length, words)} ${fate}`}
      detail={detail}
      items={sessions}
      lineOf={({ serviceName, start }) => `${momentText(start, studio.timeZone)} · ${serviceName}`}
    />
  );
}

interface EffectSummaryProps {
  effect: ChangeEffect;
  /** What becomes of the people. */
  outcome: string;
  /** The rows on sessions and passes. */
  children: ReactNode;
}

/** What a change to the schedule will do, before it is confirmed. */
export function EffectSummary({
  effect: { sessions, people, callList },
  outcome,
  children,
}: EffectSummaryProps): ReactNode {
  const { words } = useStudio();
  const hasPeople = people.length > 0;
  return (
    <RowList>
      {children}
      {sessions.length > 0 && (
        <EffectRow
          icon="users"
          title={
            hasPeople
              ? `${countText(people.length, words.client, words.clients)} affected`
              : "Nobody is booked"
          }
          detail={hasPeople ? outcome : undefined}
          items={people}
          lineOf={({ name }) => name}
        />
      )}
      {callList.length > 0 && (
        <EffectRow
          icon="phone"
          title={`${countText(callList.length, "person", "people")} to call`}
          detail="No message can reach them."
          items={callList}
          lineOf={({ name }) => name}
        />
      )}
    </RowList>
  );
}
