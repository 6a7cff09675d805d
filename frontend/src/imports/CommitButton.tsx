import type { ImportBatch, ImportPreview } from "@studiolo/contract/imports/routes";
import { useState, type ReactNode } from "react";
import { useSocketEvents } from "../api/socketEvents";
import { Button } from "../components/Button";
import { ProgressBar } from "../components/ProgressBar";
import { Text } from "../components/Text";
import { useCommitImport } from "./api";
import { totalsText } from "./totalsText";

interface CommitButtonProps {
  preview: ImportPreview;
  onDone(batch: ImportBatch): void;
}

export function CommitButton({ preview, onDone }: CommitButtonProps): ReactNode {
  const commitImport = useCommitImport();
  const [share, setShare] = useState<number>();
  const added = totalsText(preview.totals);

  useSocketEvents((event) => {
    if (event.type === "import.progress") setShare((shown) => (shown === undefined ? shown : event.share));
  });

  async function commit(): Promise<void> {
    setShare(0);
    onDone(await commitImport({ importId: preview.id }).finally(() => setShare(undefined)));
  }

  return (
    <>
      {share === undefined ? (
        <Text kind="detail" align="center">
          No payment is recorded and nobody is messaged.
        </Text>
      ) : (
        <ProgressBar label="Importing" share={share} />
      )}
      <Button
        label={added ? `Import ${added}` : "Nothing new to import"}
        disabled={!added}
        onPress={commit}
      />
    </>
  );
}
