import { useIsFocused } from "@react-navigation/native";
import type { Message } from "@studiolo/contract/inbox/routes";
import { useEffect, useEffectEvent, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { ignoreFailure } from "../api/failure";

function watchAppState(watcher: () => void): () => void {
  const subscription = AppState.addEventListener("change", watcher);
  return () => subscription.remove();
}

const isAppInFront = (): boolean => AppState.currentState === "active";

/** Marks a thread as read whenever its unread messages are really before the person's eyes. */
export function useMarkWhenSeen(
  messages: Message[] | undefined,
  unread: number | undefined,
  markRead: () => Promise<unknown>,
): void {
  const isInFront = useSyncExternalStore(watchAppState, isAppInFront);
  const isSeen = useIsFocused() && isInFront;
  const newestId = messages?.[0]?.id;
  // A failure only leaves the count standing, and the next look tries again.
  const mark = useEffectEvent(() => markRead().catch(ignoreFailure));
  useEffect(() => {
    if (isSeen && newestId && unread) void mark();
  }, [isSeen, newestId, unread]);
}
