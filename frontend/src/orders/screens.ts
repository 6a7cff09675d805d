import { clientsOnly } from "@studiolo/contract/route";
import type { ScreenEntry } from "../navigation/screenEntry";
import { BuyPassScreen } from "./BuyPassScreen";

declare module "../navigation/screenEntry" {
  interface ScreenParams {
    BuyPass: undefined;
  }
}

export const ordersScreens: ScreenEntry[] = [
  { name: "BuyPass", path: "buy-pass", component: BuyPassScreen, roles: clientsOnly },
];
