import type { FileToSave } from "./fileToSave";

const downloadStartsWithinMs = 60_000;

export async function saveFile({ name, mediaType, content }: FileToSave): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([content], { type: mediaType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), downloadStartsWithinMs);
}

/** A browser's downloads belong to the person, and the app keeps no copy. */
export function forgetSavedFiles(): void {}
