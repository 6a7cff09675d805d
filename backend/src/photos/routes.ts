import { photosRoutes } from "@studiolo/contract/photos/routes";
import { found } from "@studiolo/contract/Refusal";
import type { Feature } from "../platform/feature";
import { prepareThenWrite, read, write } from "../platform/http/handlers";
import { addPhoto, chooseCoverPhoto, removePhoto } from "./editGallery";
import { listPhotos } from "./listPhotos";
import { makeCopies, openPhoto } from "./makeCopies";
import { servePhotos } from "./servePhotos";

export const photosFeature: Feature = {
  pages: servePhotos,
  handlers: [
    read(photosRoutes.listPhotos, (context, _actor, input) => listPhotos(context, input)),
    prepareThenWrite(
      photosRoutes.addPhoto,
      async ({ studio }, _actor, _input, { file }) =>
        makeCopies(studio.id, await openPhoto(found(file, "file").buffer)),
      (tx, _actor, photo) => addPhoto(tx, photo),
    ),
    write(photosRoutes.chooseCoverPhoto, (tx, _actor, { photoId }) => chooseCoverPhoto(tx, photoId)),
    write(photosRoutes.removePhoto, async (tx, _actor, { photoId }) => {
      await removePhoto(tx, photoId);
      return {};
    }),
  ],
};
