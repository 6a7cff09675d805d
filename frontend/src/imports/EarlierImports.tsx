import type { ImportBatch } from "@studiolo/contract/imports/routes";
import { momentText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { ListRow, RowList } from "../components/ListRow";
import { Loaded } from "../components/Loaded";
import { askFirst, showToast } from "../components/overlays/overlayState";
import { useStudio } from "../store/hooks";
import { useImports, useUndoImport } from "./api";
import { totalsText } from "./totalsText";

export function EarlierImports({ onUndone }: { onUndone(): void }): ReactNode {
  const { timeZone } = useStudio().studio;
  const imports = useImports({});
  const undoImport = useUndoImport();

  async function undo({ id, totals }: ImportBatch): Promise<void> {
    const text = `This removes ${totalsText(totals)}. It works only while none of them has been used or changed.`;
    if (
      !(await askFirst({
        title: "Undo this import?",
        text,
        confirmLabel: "Undo import",
        isDestructive: true,
      }))
    )
      return;
    await undoImport({ importId: id });
    showToast("Import undone");
    onUndone();
  }

  return (
    <Loaded reading={imports}>
      {({ items }) =>
        items.length > 0 && (
          <Card title="Your imports">
            <RowList>
              {items.map((batch) => (
                <ListRow
                  key={batch.id}
                  title={batch.fileName}
                  detail={`${momentText(batch.at, timeZone)} · ${totalsText(batch.totals) || "nothing new"}`}
                  action={
                    totalsText(batch.totals) !== "" && (
                      <Button
                        label="Undo"
                        spoken={`Undo ${batch.fileName}`}
                        kind="secondary"
                        small
                        onPress={() => undo(batch)}
                      />
                    )
                  }
                />
              ))}
            </RowList>
          </Card>
        )
      }
    </Loaded>
  );
}
