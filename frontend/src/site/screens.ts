import { managers } from "@studiolo/contract/route";
import type { ScreenEntry } from "../navigation/screenEntry";
import { WebsiteScreen } from "./WebsiteScreen";
import { WebsiteTextScreen } from "./WebsiteTextScreen";

declare module "../navigation/screenEntry" {
  interface ScreenParams {
    Website: undefined;
    WebsiteText: undefined;
  }
}

export const siteScreens: ScreenEntry[] = [
  { name: "Website", path: "website", component: WebsiteScreen, roles: managers },
  { name: "WebsiteText", path: "website/text", component: WebsiteTextScreen, roles: managers },
];
