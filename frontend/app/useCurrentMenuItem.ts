import { useSyncExternalStore } from "react";
import { navigationRef } from "../src/navigation/goTo";
import type { MenuItem } from "./menu";
import { screens } from "./screens";

const pathOf = (name: string): string | undefined => screens.find((entry) => entry.name === name)?.path;

/** The open screens, from the one on top down to the tab. */
function openScreens(): string[] {
  const routes = navigationRef.current?.getRootState()?.routes ?? [];
  return routes.map(({ name, state }) => state?.routes[state.index ?? 0]?.name ?? name).reverse();
}

/** A page belongs to the item that its address starts with, or else to the one that it was opened from. */
function currentMenuItem(items: MenuItem[]): MenuItem | undefined {
  const sections = openScreens().map((name) => pathOf(name)?.split("/")[0]);
  return sections.flatMap((section) => items.filter(({ screen }) => pathOf(screen) === section))[0];
}

function watchScreens(onChange: () => void): () => void {
  return navigationRef.addListener("state", onChange);
}

export function useCurrentMenuItem(items: MenuItem[]): MenuItem | undefined {
  return useSyncExternalStore(watchScreens, () => currentMenuItem(items));
}
