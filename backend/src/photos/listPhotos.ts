import { photoPath } from "@studiolo/contract/photos/copies";
import type { Photo } from "@studiolo/contract/photos/routes";
import type { List } from "@studiolo/contract/values";
import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { pageBySeq, type PageWish } from "../db/paging";
import { arg, preparedSql } from "../db/prepared";
import { only } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import { photos } from "../db/tables/photos";

/** The chosen photo, or else the newest. */
export function coverPhotoId(studioId: SQLWrapper): SQL<string | null> {
  return sql`(
    select id from ${photos} where studio_id = ${studioId} order by chosen_as_cover desc, seq desc limit 1
  )`;
}

const studioPhotos = preparedSql<Omit<Photo, "url"> & { seq: number }>(sql`
  select seq, id, width, height, created_at as "createdAt", id = ${coverPhotoId(arg("studioId"))} as "isCover"
  from ${photos}
  where studio_id = ${arg("studioId")} and seq < ${arg("before")}
  order by seq desc limit ${arg("limit")}`);

export async function listPhotos(
  { db, studio, runtime }: StudioContext,
  wish: PageWish,
): Promise<List<Photo>> {
  const { items, next } = await pageBySeq(wish, (bounds) =>
    studioPhotos(db, { studioId: studio.id, ...bounds }),
  );
  const urlOf = (photoId: string): string => runtime.settings.publicUrl + photoPath(photoId, "large");
  return { items: items.map((photo) => ({ ...photo, url: urlOf(photo.id) })), next };
}

export async function describePhoto(context: StudioContext, { seq }: { seq: number }): Promise<Photo> {
  return only((await listPhotos(context, { after: String(seq + 1), limit: 1 })).items);
}
