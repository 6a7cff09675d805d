import { photosRoutes } from "@studiolo/contract/photos/routes";
import { definePages } from "../api/definePages";
import { defineWrite } from "../api/defineWrite";

export const usePhotoPages = definePages(photosRoutes.listPhotos);
export const useAddPhoto = defineWrite(photosRoutes.addPhoto);
export const useChooseCoverPhoto = defineWrite(photosRoutes.chooseCoverPhoto);
export const useRemovePhoto = defineWrite(photosRoutes.removePhoto);
