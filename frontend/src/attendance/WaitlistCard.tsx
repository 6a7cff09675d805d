import type { Register } from "@studiolo/contract/attendance/register";
import { mayAddPlace } from "@studiolo/contract/bookings/deadlines";
import type { WaitingPerson } from "@studiolo/contract/bookings/routes";
import { momentText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { useBookSession, useLeaveWaitlist } from "../bookings/api";
import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { IconButton } from "../components/IconButton";
import { ListRow, RowList } from "../components/ListRow";
import { askFirst, showToast } from "../components/overlays/overlayState";
import { goTo } from "../navigation/goTo";
import { useNow, useStudio } from "../store/hooks";

function Waiter({ session, entry }: { session: Register; entry: WaitingPerson }): ReactNode {
  const { role, studio, words } = useStudio();
  const now = useNow();
  const bookSession = useBookSession();
  const leaveWaitlist = useLeaveWaitlist();
  const { name, clientId } = entry;

  async function book(): Promise<void> {
    const isSure = await askFirst({
      title: `Book ${name}?`,
      text: `This ${words.session} will then have ${session.capacity + 1} places.`,
      confirmLabel: "Add a place and book",
    });
    if (!isSure) return;
    await bookSession({ sessionId: session.id, clientId, addPlace: true });
    showToast(`${name} is booked`);
  }

  async function remove(): Promise<void> {
    const title = `Take ${name} off the waitlist?`;
    if (await askFirst({ title, confirmLabel: "Take off", isDestructive: true }))
      await leaveWaitlist({ entryId: entry.id });
  }

  return (
    <ListRow
      title={`${entry.position}. ${name}`}
      detail={`Waits until ${momentText(entry.expiresAt, studio.timeZone)}`}
      onPress={role === "manager" ? () => goTo("ClientCard", { clientId }) : undefined}
      action={
        <>
          {mayAddPlace(role, session.start, now) && (
            <Button label="Book" spoken={`Book ${name}`} kind="secondary" small onPress={book} />
          )}
          <IconButton icon="x" spoken={`Take ${name} off the waitlist`} ink="faint" onPress={remove} />
        </>
      }
    />
  );
}

export function WaitlistCard({ session }: { session: Register }): ReactNode {
  if (!session.waitlist?.length) return null;
  return (
    <Card title="Waitlist">
      <RowList>
        {session.waitlist.map((entry) => (
          <Waiter key={entry.id} session={session} entry={entry} />
        ))}
      </RowList>
    </Card>
  );
}
