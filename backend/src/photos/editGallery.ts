import { limits } from "@studiolo/contract/limits";
import type { Photo } from "@studiolo/contract/photos/routes";
import { found, Refusal } from "@studiolo/contract/Refusal";
import { and, eq, or } from "drizzle-orm";
import { only } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { photoCopies, photos } from "../db/tables/photos";
import { describePhoto } from "./listPhotos";
import type { SizedPhoto } from "./makeCopies";

export async function addPhoto(tx: StudioTx, { width, height, copies }: SizedPhoto): Promise<Photo> {
  const studioId = tx.studio.id;
  const inGallery = await tx.db.$count(photos, eq(photos.studioId, studioId));
  if (inGallery >= limits.photosPerStudio) throw new Refusal("gallery_full");
  const photo = only(
    await tx.db.insert(photos).values({ studioId, width, height, createdAt: tx.now }).returning(),
  );
  await tx.db.insert(photoCopies).values(copies.map((copy) => ({ ...copy, photoId: photo.id })));
  return describePhoto(tx, photo);
}

export async function chooseCoverPhoto(tx: StudioTx, photoId: string): Promise<Photo> {
  const isChosen = eq(photos.id, photoId);
  const changed = await tx.db
    .update(photos)
    .set({ chosenAsCover: isChosen })
    .where(and(eq(photos.studioId, tx.studio.id), or(isChosen, photos.chosenAsCover)))
    .returning();
  const cover = changed.find((photo) => photo.chosenAsCover);
  return describePhoto(tx, found(cover, "photo"));
}

export async function removePhoto(tx: StudioTx, photoId: string): Promise<void> {
  const [removed] = await tx.db
    .delete(photos)
    .where(and(eq(photos.id, photoId), eq(photos.studioId, tx.studio.id)))
    .returning({ id: photos.id });
  found(removed, "photo");
}
