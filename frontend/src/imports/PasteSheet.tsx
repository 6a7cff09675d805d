import { importsRoutes, type ImportPreview } from "@studiolo/contract/imports/routes";
import type { ReactNode } from "react";
import { SubmitButton } from "../components/forms/SubmitButton";
import { TextField } from "../components/forms/TextField";
import { useEntryForm } from "../components/forms/useEntryForm";
import { Sheet } from "../components/overlays/Sheet";
import { usePasteImport } from "./api";

interface PasteSheetProps {
  onPreview(preview: ImportPreview): void;
  onClose(): void;
}

export function PasteSheet({ onPreview, onClose }: PasteSheetProps): ReactNode {
  const pasteImport = usePasteImport();
  const form = useEntryForm({
    schema: importsRoutes.pasteImport.input,
    defaults: { text: "" },
    onSubmit: async (values) => onPreview(await pasteImport(values)),
  });
  return (
    <Sheet title="Paste rows" onClose={onClose} isEdited={form.isEdited}>
      <TextField
        form={form}
        name="text"
        label="Rows"
        kind="paragraph"
        hint="Copy the cells in your spreadsheet, with their titles."
      />
      <SubmitButton form={form} label="Check the rows" />
    </Sheet>
  );
}
