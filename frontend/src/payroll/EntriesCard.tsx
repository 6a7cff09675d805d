import type { PayEntry, PayStatement } from "@studiolo/contract/payroll/shapes";
import { dayText, durationText } from "@studiolo/contract/wording";
import { useState, type ReactNode } from "react";
import { Card } from "../components/Card";
import { ListRow, RowList } from "../components/ListRow";
import { Text } from "../components/Text";
import { useStudio } from "../store/hooks";
import { useRemovePayEntry } from "./api";
import { entryNames, EntrySheet } from "./EntrySheet";
import { TakeBackButton } from "./TakeBackButton";

function EntryRow({ entry: { id, kind, date, minutes, amount, reason } }: { entry: PayEntry }): ReactNode {
  const { money } = useStudio();
  const removeEntry = useRemovePayEntry();
  const size = kind === "desk" ? durationText(minutes) : money(amount);
  return (
    <ListRow
      title={entryNames[kind]}
      detail={[dayText(date), reason].filter(Boolean).join(" · ")}
      trailing={<Text kind="strong">{kind === "deduction" ? money(-amount) : size}</Text>}
      action={
        <TakeBackButton
          verb="Remove"
          what={kind === "desk" ? `${size} at the desk` : `the ${kind} of ${size}`}
          consequence="The month's pay is counted again without it."
          onAgree={() => removeEntry({ entryId: id })}
        />
      }
    />
  );
}

export function EntriesCard({ statement }: { statement: PayStatement }): ReactNode {
  const isManager = useStudio().role === "manager";
  const [isAdding, setIsAdding] = useState(false);
  const { entries } = statement;
  const add = { label: "Add a line", onPress: () => setIsAdding(true) };
  if (!isManager && entries.length === 0) return null;

  return (
    <Card title="Extras" link={isManager ? add : undefined}>
      {entries.length === 0 ? (
        <Text ink="second">No desk hours, bonuses or deductions this month.</Text>
      ) : (
        <RowList>
          {entries.map((entry) => (
            <EntryRow key={entry.id} entry={entry} />
          ))}
        </RowList>
      )}
      {isAdding && <EntrySheet statement={statement} onClose={() => setIsAdding(false)} />}
    </Card>
  );
}
