import type { ListedSession } from "@studiolo/contract/schedule/shapes";
import { useState, type ReactNode } from "react";
import { RowList } from "../components/ListRow";
import { useMyWaitlist, useUpcomingBookings } from "../myBookings/api";
import { OpenSessionRow } from "../regulars/OpenSessionRow";
import { BookSessionSheet } from "./BookSessionSheet";
import { positionText } from "./WaitingPanel";

/** A day's sessions, marked where the account has a place. A tap opens the sheet that books. */
export function BookableSessions({ sessions }: { sessions: ListedSession[] }): ReactNode {
  const bookings = useUpcomingBookings().data;
  const entries = useMyWaitlist({}).data?.items;
  const [openId, setOpenId] = useState<string>();
  const opened = sessions.find((session) => session.id === openId);

  function standingIn({ id }: ListedSession): string | undefined {
    if (bookings?.some(({ sessionId }) => sessionId === id)) return "Booked";
    const entry = entries?.find(({ sessionId }) => sessionId === id);
    return entry && positionText(entry);
  }

  return (
    <>
      <RowList>
        {sessions.map((session) => (
          <OpenSessionRow
            key={session.id}
            session={session}
            standing={standingIn(session)}
            onPress={() => setOpenId(session.id)}
          />
        ))}
      </RowList>
      {opened && <BookSessionSheet session={opened} onClose={() => setOpenId(undefined)} />}
    </>
  );
}
