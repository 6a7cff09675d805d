import type { ScreenEntry } from "../navigation/screenEntry";

declare module "../navigation/screenEntry" {
  interface ScreenParams {
    Inbox: undefined;
    Thread: { conversationId: string };
    Chat: undefined;
  }
}

export const inboxScreens: ScreenEntry[] = [];
