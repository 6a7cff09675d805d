import type { UploadFile } from "../api/serverApi";

export async function jpegPart(uri: string): Promise<UploadFile> {
  return (await fetch(uri)).blob();
}
