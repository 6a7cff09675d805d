import type { LinkingOptions, ParamListBase } from "@react-navigation/native";
import { createURL } from "expo-linking";
import { tabNames, type ScreenEntry } from "../src/navigation/screenEntry";
import { screens } from "./screens";

function pathsOf(entries: ScreenEntry[]): Record<string, string> {
  return Object.fromEntries(entries.map(({ name, path }) => [name, path]));
}

export function linking(serverUrl: string): LinkingOptions<ParamListBase> {
  const tabs = { path: "", screens: pathsOf(screens.filter(({ name }) => tabNames.includes(name))) };
  return {
    prefixes: [createURL("/"), serverUrl],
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
