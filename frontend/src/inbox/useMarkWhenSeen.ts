import { useIsFocused } from "@react-navigation/native";
import type { Message } from "@studiolo/contract/inbox/routes";
import { useEffect, useEffectEvent } from "react";
import { ignoreFailure } from "../api/failure";
import { useIsInFront } from "../device/useIsInFront";

/** Marks a thread as read whenever its unread messages are really before the person's eyes. */
export function useMarkWhenSeen(
  messages: Message[] | undefined,
  unread: number | undefined,
  markRead: () => Promise<unknown>,
): void {
  const isInFront = useIsInFront();
  const isSeen = useIsFocused() && isInFront;
  const newestId = messages?.[0]?.id;
  // A failure only leaves the count standing, and the next look tries again.
  const mark = useEffectEvent(() => markRead().catch(ignoreFailure));
  useEffect(() => {
    if (isSeen && newestId && unread) void mark();
  }, [isSeen, newestId, unread]);
}
