import { samplePhoto } from "../../support/samplePhoto";
import { managerOnly, type AccessRows } from "../answers";

const addedPhoto = async ({ manager }) => ({ photoId: (await manager.addPhoto(await samplePhoto())).id });

export const rows: AccessRows = {
  listPhotos: { answers: managerOnly(), request: (scene) => addedPhoto(scene).then(() => ({})) },
  addPhoto: { answers: managerOnly(201), request: samplePhoto },
  chooseCoverPhoto: { answers: managerOnly(), request: addedPhoto },
  removePhoto: { answers: managerOnly(), request: addedPhoto },
};
