import type { Role } from "@studiolo/contract/route";
import type { ComponentType } from "react";

/** Each feature's `screens.ts` adds its screens and their parameters, which are strings from the address. */
export interface ScreenParams {
  Menu: undefined;
}

export type ScreenName = keyof ScreenParams;

export interface ScreenEntry {
  name: ScreenName;
  /** The web address under `/app`, such as `sessions/:sessionId`. Other parameters travel in its query. */
  path: string;
  component: ComponentType;
  /** The modes in which the screen and its menu item exist. */
  roles: readonly Role[];
  worksWithoutStudio?: boolean;
  /** How many things wait there, for the menu's badge. */
  useWaitingCount?(): number | undefined;
}

/** In the order of the tab bar. */
export const tabNames: readonly ScreenName[] = [
  "Today",
  "Schedule",
  "Clients",
  "Inbox",
  "Home",
  "Book",
  "Chat",
  "Menu",
];
