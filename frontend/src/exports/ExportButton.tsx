import type { ReactNode } from "react";
import { Button } from "../components/Button";
import { useMembership, useStudio } from "../store/hooks";
import { exportHooks, localCsvOptions } from "./api";

interface ExportButtonProps {
  kind: keyof typeof exportHooks;
}

function DownloadButton({
  kind,
  useDownload,
}: ExportButtonProps & { useDownload: (typeof exportHooks)["clients"] }): ReactNode {
  const download = useDownload();
  const names: Partial<Record<typeof kind, string>> = {
    clients: useStudio().words.clients,
    studio: "the whole studio",
  };
  return (
    <Button
      label={`Export ${names[kind] ?? kind}`}
      icon="download"
      kind="secondary"
      small
      onPress={() => download(localCsvOptions())}
    />
  );
}

/** Draws nothing for anyone but a manager. */
export function ExportButton({ kind }: ExportButtonProps): ReactNode {
  return (
    useMembership()?.role === "manager" && (
      <DownloadButton key={kind} kind={kind} useDownload={exportHooks[kind]} />
    )
  );
}
