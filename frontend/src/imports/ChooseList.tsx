import { encodings, type Encoding, type ImportPreview } from "@studiolo/contract/imports/routes";
import { limits } from "@studiolo/contract/limits";
import { getDocumentAsync } from "expo-document-picker";
import { useState, type ReactNode } from "react";
import { toFailure, type Failure } from "../api/failure";
import type { UploadFile } from "../api/serverApi";
import { Banner } from "../components/Banner";
import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { Chips } from "../components/Chip";
import { Row } from "../components/layout";
import { ProgressBar } from "../components/ProgressBar";
import { Text } from "../components/Text";
import { localCsvOptions } from "../exports/api";
import { useDownloadTemplate, useUploadImport } from "./api";
import { PasteSheet } from "./PasteSheet";

const encodingOptions = Object.entries(encodings)
  .slice(1)
  .map(([value, label]) => ({ value: value as Encoding, label }));
const tooLarge: Failure = {
  kind: "refused",
  message: `This file is larger than the limit of ${limits.importBytes / 1024 ** 2} MB.`,
};

interface ChooseListProps {
  fileName: string | undefined;
  onPreview(preview: ImportPreview | undefined): void;
}

export function ChooseList({ fileName, onPreview }: ChooseListProps): ReactNode {
  const uploadImport = useUploadImport();
  const downloadTemplate = useDownloadTemplate();
  // Kept, so that another encoding or a retry needs no second pick.
  const [picked, setPicked] = useState<{ file: UploadFile; encoding: Encoding }>();
  const [sentShare, setSentShare] = useState<number>();
  const [failure, setFailure] = useState<Failure>();
  const [isPasting, setIsPasting] = useState(false);

  function show(preview?: ImportPreview, failed?: Failure): void {
    onPreview(preview);
    setFailure(failed);
    setSentShare(undefined);
    setIsPasting(false);
  }

  async function upload(file: UploadFile, encoding: Encoding): Promise<void> {
    setPicked({ file, encoding });
    setSentShare(0);
    await uploadImport({ file, encoding }, { onProgress: setSentShare }).then(show, (error) =>
      show(undefined, toFailure(error)),
    );
  }

  async function pick(): Promise<void> {
    const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
    if (!asset) return;
    if ((asset.size ?? 0) > limits.importBytes) return show(undefined, tooLarge);
    await upload(
      asset.file ?? { uri: asset.uri, name: asset.name, type: asset.mimeType ?? "text/csv" },
      "utf-8",
    );
  }

  const retry =
    picked && failure?.kind !== "refused"
      ? { label: "Retry", onPress: () => upload(picked.file, picked.encoding) }
      : undefined;
  return (
    <Card title="1 · Choose your list">
      {fileName ? (
        <Text kind="strong">{fileName}</Text>
      ) : (
        <Text ink="second">
          A CSV or Excel file from your old program, your contacts or a spreadsheet. Names are enough; passes
          and debts come along too.
        </Text>
      )}
      {sentShare !== undefined && (
        <ProgressBar label={sentShare < 1 ? "Sending the file" : "Reading the file"} share={sentShare} />
      )}
      {failure && <Banner tone="danger" text={failure.message} action={retry} />}
      {picked && (failure?.code === "import_encoding" || picked.encoding !== "utf-8") && (
        <Chips
          spoken="Encoding"
          options={encodingOptions}
          value={picked.encoding}
          onChange={(encoding) => upload(picked.file, encoding)}
        />
      )}
      <Row wrap>
        <Button
          label={fileName ? "Choose another" : "Choose a file"}
          icon="upload"
          kind={fileName ? "secondary" : "primary"}
          grow
          onPress={pick}
        />
        <Button
          label="Paste rows"
          icon="clipboard"
          kind="secondary"
          grow
          onPress={() => setIsPasting(true)}
        />
        {!fileName && (
          <Button
            label="Get a template"
            icon="download"
            kind="quiet"
            grow
            onPress={() => downloadTemplate(localCsvOptions())}
          />
        )}
      </Row>
      {isPasting && <PasteSheet onPreview={show} onClose={() => setIsPasting(false)} />}
    </Card>
  );
}
