import { roles } from "@studiolo/contract/route";
import type { ScreenEntry } from "../navigation/screenEntry";
import { useUnreadNoticeCount } from "./api";
import { NoticeLinkScreen } from "./NoticeLinkScreen";
import { NoticesScreen } from "./NoticesScreen";

declare module "../navigation/screenEntry" {
  interface ScreenParams {
    Notices: undefined;
    NoticeLink: { noticeId: string };
  }
}

const forEveryone = { roles, worksWithoutStudio: true };

export const noticesScreens: ScreenEntry[] = [
  {
    ...forEveryone,
    name: "Notices",
    path: "notifications",
    component: NoticesScreen,
    useWaitingCount: useUnreadNoticeCount,
  },
  { ...forEveryone, name: "NoticeLink", path: "notifications/:noticeId", component: NoticeLinkScreen },
];
