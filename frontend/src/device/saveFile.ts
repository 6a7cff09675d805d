import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { FileToSave } from "./fileToSave";

const sharedFolder = (): Directory => new Directory(Paths.cache, "shared");

/** Opens the phone's share sheet, from which a file can be saved or sent. */
export async function saveFile({ name, mediaType, content }: FileToSave): Promise<void> {
  const file = new File(sharedFolder(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType: mediaType, dialogTitle: name });
}

/** The receiving app may read a file long after the sheet has closed, so files stay until the sign-out. */
export function forgetSavedFiles(): void {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}
