import type { LinkingOptions, ParamListBase } from "@react-navigation/native";
import { clearInitialURL, createURL, getLinkingURL } from "expo-linking";
import { tabNames, type ScreenEntry } from "../src/navigation/screenEntry";
import { screens } from "./screens";

function pathsOf(entries: ScreenEntry[]): Record<string, string> {
  return Object.fromEntries(entries.map(({ name, path }) => [name, path]));
}

/** The latest link, not only one that launched the app: it may have come during the sign-in or the lock. */
function takeWaitingLink(): string | null {
  const url = getLinkingURL();
  clearInitialURL();
  return url;
}

export function linking(serverUrl: string): LinkingOptions<ParamListBase> {
  const tabs = { path: "", screens: pathsOf(screens.filter(({ name }) => tabNames.includes(name))) };
  return {
    prefixes: [createURL("/"), serverUrl],
    getInitialURL: takeWaitingLink,
    config: {
      path: "app",
      initialRouteName: "Tabs",
      screens: {
        Tabs: tabs,
        ...pathsOf(screens.filter(({ name }) => !tabNames.includes(name))),
      },
    },
  };
}
