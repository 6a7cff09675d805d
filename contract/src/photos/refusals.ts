import { limits } from "../limits";
import { refusalRule } from "../refusalRule";

export const photosRefusals = {
  photo_unreadable: refusalRule(
    400,
    "This file is broken or is not a photo. Choose a JPEG, PNG or WebP picture.",
    "file",
  ),
  photo_is_heic: refusalRule(400, "HEIC photos cannot be read. Save this one as JPEG first.", "file"),
  photo_too_many_pixels: refusalRule(
    413,
    `This photo is larger than the limit of ${limits.photoPixels / 1_000_000} megapixels.`,
    "file",
  ),
  gallery_full: refusalRule(
    409,
    `The gallery is at its limit of ${limits.photosPerStudio} photos. Delete one first.`,
  ),
};
