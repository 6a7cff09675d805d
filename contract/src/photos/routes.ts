import { z } from "zod";
import { limits } from "../limits";
import { managers, route } from "../route";
import { done, id, instant, listOf, paging } from "../values";

const photo = z.object({
  id,
  /** The largest copy. */
  url: z.string(),
  width: z.int(),
  height: z.int(),
  /** Whether it heads the website: the chosen photo, or else the newest. */
  isCover: z.boolean(),
  createdAt: instant,
});
export type Photo = z.infer<typeof photo>;

export const photosRoutes = {
  listPhotos: route({
    method: "GET",
    path: "/studios/:studioId/photos",
    summary: "The gallery, newest first",
    access: managers,
    input: z.object(paging),
    output: listOf(photo),
    topics: ["photos"],
  }),
  addPhoto: route({
    method: "POST",
    path: "/studios/:studioId/photos",
    summary: "Put a photo on the website, upright and without its metadata",
    access: managers,
    upload: { maxBytes: limits.photoBytes },
    output: photo,
    status: 201,
    topics: ["photos"],
  }),
  chooseCoverPhoto: route({
    method: "POST",
    path: "/studios/:studioId/photos/:photoId/cover",
    summary: "Make a photo the website's cover and share picture",
    access: managers,
    output: photo,
    topics: ["photos"],
  }),
  removePhoto: route({
    method: "DELETE",
    path: "/studios/:studioId/photos/:photoId",
    summary: "Delete a photo",
    access: managers,
    output: done,
    topics: ["photos"],
  }),
};
