import type { SessionToCover, Substitute } from "@studiolo/contract/closures/routes";
import { groupBy } from "@studiolo/contract/groupBy";
import { momentText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { Avatar } from "../components/Avatar";
import { Banner } from "../components/Banner";
import { Button } from "../components/Button";
import { ListRow, RowList } from "../components/ListRow";
import { Sheet } from "../components/overlays/Sheet";
import { sessionCountText } from "../sessions/sessionWording";
import { useStudio } from "../store/hooks";

/** For each decided session its substitute, or null to cancel it. */
export type CoverChoices = Record<string, string | null>;

const caveatTexts: Record<NonNullable<Substitute["caveat"]>, string> = {
  off_hours: "outside their working hours",
  other_services: "does not usually offer this",
};

interface SubstituteSheetProps {
  sessions: SessionToCover[];
  nameOf(staffId: string): string;
  onChoose(choices: CoverChoices): void;
  onClose(): void;
}

/** Chooses for one session or for many. A substitute takes those of them that they are free for. */
export function SubstituteSheet({ sessions, nameOf, onChoose, onClose }: SubstituteSheetProps): ReactNode {
  const { studio, words } = useStudio();
  const single = sessions.length === 1 ? sessions[0] : undefined;
  const offers = sessions.flatMap(({ id: sessionId, substitutes }) =>
    substitutes.map((offer) => ({ ...offer, sessionId })),
  );
  const people = [...groupBy(offers, ({ id }) => id)].sort(([, one], [, other]) => other.length - one.length);

  function freeText(own: Substitute[]): string {
    const share = own.length === sessions.length ? "all" : `${own.length} of ${sessions.length}`;
    const caveats = new Set(own.flatMap(({ caveat }) => (caveat ? caveatTexts[caveat] : [])));
    return [single ? "Free" : `Free for ${share}`, ...caveats].join(" · ");
  }

  return (
    <Sheet
      title={single ? "Who takes it?" : "Who takes them?"}
      lead={
        single
          ? `${single.serviceName}, ${momentText(single.start, studio.timeZone)}`
          : sessionCountText(sessions.length, words)
      }
      onClose={onClose}
    >
      {people.length === 0 ? (
        <Banner tone="caution" text={`No other ${words.trainer} is free then.`} />
      ) : (
        <RowList>
          {people.map(([staffId, own]) => (
            <ListRow
              key={staffId}
              title={nameOf(staffId)}
              detail={freeText(own)}
              leading={<Avatar name={nameOf(staffId)} />}
              onPress={() => onChoose(Object.fromEntries(own.map(({ sessionId }) => [sessionId, staffId])))}
            />
          ))}
        </RowList>
      )}
      <Button
        label={single ? "Nobody, cancel it" : "Nobody, cancel them all"}
        kind="danger"
        onPress={() => onChoose(Object.fromEntries(sessions.map(({ id }) => [id, null])))}
      />
    </Sheet>
  );
}
