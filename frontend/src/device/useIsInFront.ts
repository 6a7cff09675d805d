import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

/** False in the background, and on iOS also under the app switcher or a system prompt. */
export function useIsInFront(): boolean {
  const state = useSyncExternalStore(watchAppState, () => AppState.currentState);
  return state !== "background" && state !== "inactive";
}
