import type { ImportChoices, ImportField, ImportPreview } from "@studiolo/contract/imports/routes";
import { useState, type ReactNode } from "react";
import { Card } from "../components/Card";
import { Chips } from "../components/Chip";
import { ListRow, RowList } from "../components/ListRow";
import { Sheet } from "../components/overlays/Sheet";
import { StatusPill } from "../components/StatusPill";
import { Text } from "../components/Text";
import { OpenQuestions } from "./OpenQuestions";

const fieldNames: Record<ImportField, string> = {
  name: "Full name",
  firstName: "First name",
  middleName: "Middle name",
  lastName: "Last name",
  phone: "Phone",
  email: "E-mail",
  note: "Note",
  pass: "Pass",
  visitsLeft: "Visits left",
  expires: "Expiry",
  debt: "Debt",
  cardNumber: "Card number",
};
const fieldOptions = [
  ...Object.entries(fieldNames).map(([value, label]) => ({ value: value as ImportField | null, label })),
  { value: null, label: "Leave it out" },
];

interface ColumnMatchingProps {
  preview: ImportPreview;
  onChoose(choices: ImportChoices): Promise<void>;
}

export function ColumnMatching({ preview, onChoose }: ColumnMatchingProps): ReactNode {
  const { columns } = preview;
  const leftOut = columns.filter(({ field, sample }) => !field && sample);
  const [isOpen, setIsOpen] = useState(leftOut.length > 0);
  const [edited, setEdited] = useState<(typeof columns)[number]>();

  async function match(field: ImportField | null): Promise<void> {
    await onChoose({ fields: columns.map((column) => (column === edited ? field : column.field)) });
    setEdited(undefined);
  }

  return (
    <Card
      title="2 · Columns"
      link={{
        label: isOpen ? "Hide" : "Change",
        spoken: isOpen ? "Hide the columns" : "Change the columns",
        onPress: () => setIsOpen(!isOpen),
      }}
    >
      {isOpen ? (
        <RowList>
          {columns.map((column, index) => (
            <ListRow
              key={index}
              title={column.title}
              detail={column.sample}
              trailing={
                <StatusPill
                  label={column.field ? fieldNames[column.field] : "Left out"}
                  tone={column.field ? "action" : "neutral"}
                />
              }
              onPress={() => setEdited(column)}
            />
          ))}
        </RowList>
      ) : (
        <Text ink="second">
          Matched:{" "}
          {columns.flatMap(({ field }) => (field ? [fieldNames[field].toLowerCase()] : [])).join(", ")}.
        </Text>
      )}
      <OpenQuestions preview={preview} onChoose={onChoose} />
      {edited && (
        <Sheet title={edited.title} lead="What does this column hold?" onClose={() => setEdited(undefined)}>
          <Chips spoken="This column holds" options={fieldOptions} value={edited.field} onChange={match} />
        </Sheet>
      )}
    </Card>
  );
}
