import { limits } from "@studiolo/contract/limits";
import { copyEdges, copySizes, type CopySize } from "@studiolo/contract/photos/copies";
import { Refusal } from "@studiolo/contract/Refusal";
import { palette } from "@studiolo/contract/tokens";
import sharp, { type ResizeOptions, type Sharp } from "sharp";
import { studioQueue } from "../platform/studioQueue";

export interface SizedPhoto {
  width: number;
  height: number;
  copies: { size: CopySize; jpeg: Buffer }[];
}

// sharp also reads SVG, which is a document and no photo. AVIF goes by "heif".
const photoFormats = ["jpeg", "png", "webp", "gif", "tiff", "heif"];
const heicBrand = /^ftyp(hei[cxms]|hev[cx]|m[is]f1)$/;
const withinEdge: ResizeOptions = { fit: "inside", withoutEnlargement: true };

// No photo is read twice, and the cache would keep the decoded pixels of each.
sharp.cache(false);

function refuseAsUnreadable(): never {
  throw new Refusal("photo_unreadable");
}

/** Reads only the header, so that a refusal waits for no turn. */
export async function openPhoto(file: Buffer): Promise<Sharp> {
  if (file.length === 0) refuseAsUnreadable();
  if (heicBrand.test(file.toString("latin1", 4, 12))) throw new Refusal("photo_is_heic");
  // Some phones write JPEGs that draw a warning, yet are whole.
  const image = sharp(file, { failOn: "error", limitInputPixels: false });
  const { format, width, height } = await image.metadata().catch(refuseAsUnreadable);
  if (!photoFormats.includes(format)) refuseAsUnreadable();
  if (width * height > limits.photoPixels) throw new Refusal("photo_too_many_pixels");
  return image;
}

/** The copies are made from bare pixels, so no place, date or camera of the original is left in them. */
async function copiesOf(image: Sharp): Promise<SizedPhoto> {
  const { data, info } = await image
    .autoOrient()
    .resize(copyEdges.large, copyEdges.large, withinEdge)
    .flatten({ background: palette.white })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuseAsUnreadable);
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

const inTurn = studioQueue();

/** A large photo takes hundreds of megabytes, and threads that compression needs too, so they wait in line. */
export function makeCopies(studioId: string, image: Sharp): Promise<SizedPhoto> {
  return inTurn(studioId, () => copiesOf(image));
}
