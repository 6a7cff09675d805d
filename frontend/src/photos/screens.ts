import { managers } from "@studiolo/contract/route";
import type { ScreenEntry } from "../navigation/screenEntry";
import { PhotosScreen } from "./PhotosScreen";

declare module "../navigation/screenEntry" {
  interface ScreenParams {
    Photos: undefined;
  }
}

export const photosScreens: ScreenEntry[] = [
  { name: "Photos", path: "photos", component: PhotosScreen, roles: managers },
];
