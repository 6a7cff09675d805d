import type { UploadFile } from "../api/serverApi";

export async function jpegPart(uri: string): Promise<UploadFile> {
  return { uri, name: "photo.jpg", type: "image/jpeg" };
}
