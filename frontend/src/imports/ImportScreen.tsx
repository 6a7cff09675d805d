import type { ImportBatch, ImportChoices, ImportPreview } from "@studiolo/contract/imports/routes";
import { useState, type ReactNode } from "react";
import { Banner } from "../components/Banner";
import { Page } from "../components/Page";
import { goTo } from "../navigation/goTo";
import { useStudio } from "../store/hooks";
import { useAdjustImport } from "./api";
import { ChooseList } from "./ChooseList";
import { ColumnMatching } from "./ColumnMatching";
import { CommitButton } from "./CommitButton";
import { EarlierImports } from "./EarlierImports";
import { PreviewResult } from "./PreviewResult";
import { ProblemRows } from "./ProblemRows";
import { totalsText } from "./totalsText";

export function ImportScreen(): ReactNode {
  const { words } = useStudio();
  const adjustImport = useAdjustImport();
  const [preview, setPreview] = useState<ImportPreview>();
  const [batch, setBatch] = useState<ImportBatch>();
  const pending = preview?.id === batch?.id ? undefined : preview;

  async function adjust(choices: ImportChoices): Promise<void> {
    if (pending) setPreview(await adjustImport({ importId: pending.id, ...choices }));
  }

  return (
    <Page
      area="Studio"
      title={`Import ${words.clients}`}
      narrow
      footer={pending && <CommitButton preview={pending} onDone={setBatch} />}
    >
      {preview && batch && !pending && (
        <>
          <Banner
            tone="good"
            text={`Imported ${totalsText(batch.totals) || "nothing new"}.`}
            action={{ label: `See ${words.clients}`, onPress: () => goTo("Clients") }}
          />
          <ProblemRows preview={preview} />
        </>
      )}
      <ChooseList key={batch?.id} fileName={pending?.fileName} onPreview={setPreview} />
      {pending ? (
        <>
          <ColumnMatching key={pending.id} preview={pending} onChoose={adjust} />
          <PreviewResult preview={pending} />
        </>
      ) : (
        <EarlierImports onUndone={() => setPreview(undefined)} />
      )}
    </Page>
  );
}
