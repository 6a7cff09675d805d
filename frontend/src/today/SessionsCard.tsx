import { hasEnded } from "@studiolo/contract/schedule/hasEnded";
import type { SessionOfToday } from "@studiolo/contract/today/routes";
import { useState, type ReactNode } from "react";
import { Blank } from "../components/Blank";
import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { RowList } from "../components/ListRow";
import { StatusPill } from "../components/StatusPill";
import { goTo } from "../navigation/goTo";
import { SessionRow } from "../sessions/SessionRow";
import { useNow, useStudio } from "../store/hooks";

const busyDay = 6;

function Progress({ session }: { session: SessionOfToday }): ReactNode {
  const now = useNow();
  const { unmarked, start, freePlaces, capacity } = session;
  if (unmarked === 0 && freePlaces < capacity) return <StatusPill label="Marked" tone="good" />;
  if (now < start) return null;
  if (!hasEnded(session, now)) return <StatusPill label="Now" tone="action" />;
  return unmarked > 0 && <StatusPill label={`${unmarked} to mark`} tone="caution" />;
}

/** On a busy day, sessions that are over and marked fold away, so that the next one stays near the top. */
export function SessionsCard({ sessions }: { sessions: SessionOfToday[] }): ReactNode {
  const { words, today } = useStudio();
  const now = useNow();
  const [showsAll, setShowsAll] = useState(false);
  const open = sessions.filter((session) => !hasEnded(session, now) || session.unmarked > 0);
  const shown = showsAll || sessions.length <= busyDay ? sessions : open;

  return (
    <Card
      title={words.Sessions}
      link={{ label: "Whole week", onPress: () => goTo("Schedule", { from: today }) }}
    >
      {sessions.length === 0 && <Blank icon="sun" title={`No ${words.sessions} today`} />}
      {shown.length < sessions.length && (
        <Button
          label={`Show ${sessions.length - shown.length} finished`}
          kind="secondary"
          small
          onPress={() => setShowsAll(true)}
        />
      )}
      <RowList>
        {shown.map((session) => (
          <SessionRow
            key={session.id}
            session={session}
            trailing={<Progress session={session} />}
            onPress={() => goTo("SessionDetail", { sessionId: session.id })}
          />
        ))}
      </RowList>
    </Card>
  );
}
