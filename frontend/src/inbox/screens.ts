import { clientsOnly, managers } from "@studiolo/contract/route";
import type { ScreenEntry } from "../navigation/screenEntry";
import { useUnreadCount } from "./api";
import { ChatScreen } from "./ChatScreen";
import { InboxScreen } from "./InboxScreen";
import { ThreadScreen } from "./ThreadScreen";

declare module "../navigation/screenEntry" {
  interface ScreenParams {
    Inbox: undefined;
    Thread: { conversationId: string };
    Chat: undefined;
  }
}

const useWaitingCount = (): number | undefined => useUnreadCount({}).data?.count;

export const inboxScreens: ScreenEntry[] = [
  { name: "Inbox", path: "inbox", component: InboxScreen, roles: managers, useWaitingCount },
  { name: "Thread", path: "inbox/:conversationId", component: ThreadScreen, roles: managers },
  { name: "Chat", path: "chat", component: ChatScreen, roles: clientsOnly, useWaitingCount },
];
