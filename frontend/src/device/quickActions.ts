import { addListener, initial, setItems, type Action } from "expo-quick-actions";
import { Platform } from "react-native";

export type QuickAction = Pick<Action, "id" | "title"> & { iosIcon: Action["icon"] };

// The library never clears `initial`, and a press can come while the app is signed out or locked.
let waitingId = initial?.id;
let onPress: ((id: string) => void) | undefined;

function deliver(): void {
  if (waitingId === undefined || !onPress) return;
  const id = waitingId;
  waitingId = undefined;
  onPress(id);
}

addListener(({ id }) => {
  waitingId = id;
  deliver();
});

/** Sets what a long press on the app's icon offers. */
export function offerQuickActions(actions: QuickAction[]): void {
  void setItems(
    actions.map(({ iosIcon, ...action }) => ({ ...action, icon: Platform.OS === "ios" ? iosIcon : null })),
  );
}

/** Hands over each press once, the one that started the app too. Returns the function that stops. */
export function watchQuickActions(handler: (id: string) => void): () => void {
  onPress = handler;
  deliver();
  return () => (onPress = undefined);
}
