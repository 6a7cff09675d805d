import { copyEdges } from "@studiolo/contract/photos/copies";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import type { UploadFile } from "../api/serverApi";
import { jpegPart } from "./jpegPart";

/** What the camera or the picker gives. */
export interface Picture {
  uri: string;
  width: number;
  height: number;
  /** The original, in a browser. */
  file?: Blob;
}

/** A JPEG no larger than the website's largest copy. */
export async function compressPicture({ uri, width, height, file }: Picture): Promise<UploadFile> {
  // A browser that cannot read the file gives it no size. The server then reads it, or says why it cannot.
  if (file && width === 0) return file;
  const edit = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > copyEdges.large) {
    edit.resize(width > height ? { width: copyEdges.large } : { height: copyEdges.large });
  }
  const image = await edit.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  return jpegPart(saved.uri);
}
