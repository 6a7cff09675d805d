import { limits } from "@studiolo/contract/limits";
import { copyEdges, copySizes, type CopySize } from "@studiolo/contract/photos/copies";
import { Refusal } from "@studiolo/contract/Refusal";
import { palette } from "@studiolo/contract/tokens";
import sharp, { type OutputInfo, type ResizeOptions } from "sharp";

export interface SizedPhoto {
  width: number;
  height: number;
  copies: { size: CopySize; jpeg: Buffer }[];
}

// sharp also reads SVG, which is a document and no photo. AVIF goes by "heif".
const photoFormats = ["jpeg", "png", "webp", "gif", "tiff", "heif"];
const heicBrand = /^ftyp(hei[cxms]|hev[cx]|m[is]f1)$/;
const withinEdge: ResizeOptions = { fit: "inside", withoutEnlargement: true };

function refuseAsUnreadable(): never {
  throw new Refusal("photo_unreadable");
}

async function uprightPixels(file: Buffer): Promise<{ data: Buffer; info: OutputInfo }> {
  if (file.length === 0) refuseAsUnreadable();
  if (heicBrand.test(file.toString("latin1", 4, 12))) throw new Refusal("photo_is_heic");
  // Some phones write JPEGs that draw a warning, yet are whole.
  const image = sharp(file, { failOn: "error", limitInputPixels: false });
  const { format, width, height } = await image.metadata().catch(refuseAsUnreadable);
  if (!photoFormats.includes(format)) refuseAsUnreadable();
  if (width * height > limits.photoPixels) throw new Refusal("photo_too_many_pixels");
  return image
    .autoOrient()
    .resize(copyEdges.large, copyEdges.large, withinEdge)
    .flatten({ background: palette.white })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuseAsUnreadable);
}

/** The copies are made from bare pixels, so no place, date or camera of the original is left in them. */
export async function makeCopies(file: Buffer): Promise<SizedPhoto> {
  const { data, info } = await uprightPixels(file);
  const { width, height, channels } = info;
  const copies = copySizes.map(async (size) => ({
    size,
    jpeg: await sharp(data, { raw: { width, height, channels } })
      .resize(copyEdges[size], copyEdges[size], withinEdge)
      .jpeg({ quality: 80 })
      .toBuffer(),
  }));
  return { width, height, copies: await Promise.all(copies) };
}
