import type { ImportPreview } from "@studiolo/contract/imports/routes";
import { countText, dateText } from "@studiolo/contract/wording";
import { useState, type ReactNode } from "react";
import { phoneText } from "../cards/phoneText";
import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { ListRow, RowList } from "../components/ListRow";
import { StatTile, StatTiles } from "../components/StatTile";
import { StatusPill } from "../components/StatusPill";
import { Text } from "../components/Text";
import { useStudio } from "../store/hooks";
import { ProblemRows } from "./ProblemRows";

const shownAtFirst = 10;

function PersonRow({ person }: { person: ImportPreview["clients"][number] }): ReactNode {
  const { money, today } = useStudio();
  return (
    <ListRow
      title={person.name}
      detail={[person.phone && phoneText(person.phone), person.email].filter(Boolean).join(" · ")}
      trailing={
        <StatusPill label={person.isNew ? "New" : "Already here"} tone={person.isNew ? "good" : "neutral"} />
      }
    >
      {person.passes.map(({ name, visitsLeft, expiresAt }, index) => (
        <Text key={index} kind="detail" ink={expiresAt < today ? "faint" : "action"}>
          {name}: {visitsLeft === null ? "unlimited" : countText(visitsLeft, "visit")}
          {expiresAt < today ? ", expired " : " until "}
          {dateText(expiresAt)}
        </Text>
      ))}
      {person.debt > 0 && (
        <Text kind="detail" ink="caution">
          Owes {money(person.debt)}
        </Text>
      )}
    </ListRow>
  );
}

export function PreviewResult({ preview }: { preview: ImportPreview }): ReactNode {
  const { money } = useStudio();
  const { totals, clients } = preview;
  const [shownCount, setShownCount] = useState(shownAtFirst);
  const hiddenCount = totals.newCards + totals.knownCards - shownCount;
  return (
    <>
      <StatTiles>
        <StatTile label="New cards" value={String(totals.newCards)} tone="good" />
        <StatTile label="Already here" value={String(totals.knownCards)} tone="neutral" />
        <StatTile label="Passes" value={String(totals.passes)} />
        <StatTile label="Opening debt" value={money(totals.debt)} tone="caution" />
      </StatTiles>
      {clients.length > 0 && (
        <Card title="3 · Check and import">
          <RowList>
            {clients.slice(0, shownCount).map((person) => (
              <PersonRow key={person.row} person={person} />
            ))}
          </RowList>
          {shownCount < clients.length && (
            <Button label="Show more" kind="quiet" onPress={() => setShownCount(clients.length)} />
          )}
          {shownCount >= clients.length && hiddenCount > 0 && (
            <Text kind="detail">And {hiddenCount} more.</Text>
          )}
        </Card>
      )}
      <ProblemRows preview={preview} />
    </>
  );
}
