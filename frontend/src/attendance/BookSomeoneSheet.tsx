import type { Register } from "@studiolo/contract/attendance/register";
import { mayAddPlace } from "@studiolo/contract/bookings/deadlines";
import { countText, momentText } from "@studiolo/contract/wording";
import { useState, type ReactNode } from "react";
import { useBookSession, useJoinWaitlist } from "../bookings/api";
import { ClientPicker, type PickedCard } from "../cards/ClientPicker";
import { Banner } from "../components/Banner";
import { Button } from "../components/Button";
import { Column } from "../components/layout";
import { showToast } from "../components/overlays/overlayState";
import { Sheet } from "../components/overlays/Sheet";
import { useNow, useStudio } from "../store/hooks";

interface BookSomeoneSheetProps {
  session: Register;
  bookedCardIds: string[];
  onClose(): void;
}

/** Books a caller or a walk-in. A full session offers its waitlist, or one more place. */
export function BookSomeoneSheet({ session, bookedCardIds, onClose }: BookSomeoneSheetProps): ReactNode {
  const { role, words, studio } = useStudio();
  const now = useNow();
  const bookSession = useBookSession();
  const joinWaitlist = useJoinWaitlist();
  const [placeless, setPlaceless] = useState<PickedCard>();
  const { id: sessionId, freePlaces, start } = session;
  const places = freePlaces > 0 ? countText(freePlaces, "free place") : "full";

  async function book(card: PickedCard, addPlace?: boolean): Promise<void> {
    await bookSession({ sessionId, clientId: card.id, addPlace });
    onClose();
    showToast(`${card.name} is booked`);
  }

  async function wait(card: PickedCard): Promise<void> {
    const { position } = await joinWaitlist({ sessionId, clientId: card.id });
    onClose();
    showToast(`${card.name} is number ${position} on the waitlist`);
  }

  return (
    <Sheet
      title={`Book ${placeless?.name ?? `a ${words.client}`}`}
      lead={`${session.serviceName}, ${momentText(start, studio.timeZone)} · ${places}`}
      onClose={onClose}
    >
      {placeless ? (
        <Column>
          <Banner tone="caution" text={`This ${words.session} is full.`} />
          {mayAddPlace(role, start, now) && (
            <Button label="Add a place and book" onPress={() => book(placeless, true)} />
          )}
          {now < start && (
            <Button label="Put on the waitlist" kind="secondary" onPress={() => wait(placeless)} />
          )}
          <Button label="Choose someone else" kind="quiet" onPress={() => setPlaceless(undefined)} />
        </Column>
      ) : (
        <ClientPicker
          hiddenIds={bookedCardIds}
          onPick={(card) => (freePlaces > 0 ? book(card) : setPlaceless(card))}
        />
      )}
    </Sheet>
  );
}
