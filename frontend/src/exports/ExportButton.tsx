import type { ReactNode } from "react";
import { Button } from "../components/Button";
import { IconButton } from "../components/IconButton";
import { useMembership, useStudio } from "../store/hooks";
import { exportHooks, localCsvOptions } from "./api";

interface ExportButtonProps {
  kind: keyof typeof exportHooks;
  iconOnly?: boolean;
}

function DownloadButton({
  kind,
  iconOnly,
  useDownload,
}: ExportButtonProps & { useDownload: (typeof exportHooks)["clients"] }): ReactNode {
  const download = useDownload();
  const names: Partial<Record<typeof kind, string>> = {
    clients: useStudio().words.clients,
    studio: "the whole studio",
  };
  const label = `Export ${names[kind] ?? kind}`;
  const save = (): Promise<unknown> => download(localCsvOptions());
  if (iconOnly) return <IconButton icon="download" spoken={label} onPress={save} />;
  return <Button label={label} icon="download" kind="secondary" small onPress={save} />;
}

/** Draws nothing for anyone but a manager. */
export function ExportButton({ kind, iconOnly }: ExportButtonProps): ReactNode {
  return (
    useMembership()?.role === "manager" && (
      <DownloadButton key={kind} kind={kind} iconOnly={iconOnly} useDownload={exportHooks[kind]} />
    )
  );
}
