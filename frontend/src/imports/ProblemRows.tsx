import type { ImportPreview } from "@studiolo/contract/imports/routes";
import { countText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { Card } from "../components/Card";
import { ListRow, RowList } from "../components/ListRow";
import { Text } from "../components/Text";
import { localCsvOptions } from "../exports/api";
import { useDownloadProblems } from "./api";

export function ProblemRows({ preview: { id, problems, totals } }: { preview: ImportPreview }): ReactNode {
  const downloadProblems = useDownloadProblems();
  if (problems.length === 0) return null;
  const download = (): Promise<void> => downloadProblems({ importId: id, ...localCsvOptions() });
  return (
    <Card
      title={`${countText(totals.problems, "row")} to mend`}
      link={{ label: "Download", spoken: "Download the rows to mend", onPress: download }}
    >
      <Text kind="detail">
        These are left out. Download them with their reasons, mend them, and import that file.
      </Text>
      <RowList>
        {problems.map(({ row, message }) => (
          <ListRow key={row} title={`Row ${row}`} detail={message} />
        ))}
      </RowList>
    </Card>
  );
}
