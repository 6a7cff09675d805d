import { z } from "zod";
import { route } from "../route";
import { done, id, instant, listOf, paging, text } from "../values";
import { noticeGroups, noticeKinds, noticeSubject, type NoticeKind } from "./kinds";

const notice = z.object({
  id,
  studioId: id,
  studioName: z.string(),
  timeZone: z.string(),
  /** It opens in the staff mode. */
  forStaff: z.boolean(),
  kind: z.enum(Object.keys(noticeKinds) as NoticeKind[]),
  title: z.string(),
  body: z.string(),
  subject: noticeSubject.nullable(),
  isRead: z.boolean(),
  at: instant,
});
export type Notice = z.infer<typeof notice>;

const unreadNotices = z.object({
  /** Counting stops at 100. */
  count: z.int(),
  /** The newest few. */
  items: z.array(notice),
});
export type UnreadNotices = z.infer<typeof unreadNotices>;

const noticeSwitches = z.object({ off: z.array(z.enum(noticeGroups)) });
export type NoticeSwitches = z.infer<typeof noticeSwitches>;

export const noticesRoutes = {
  listNotices: route({
    method: "GET",
    path: "/me/notices",
    summary: "The account's notices, newest first",
    access: "signedIn",
    input: z.object(paging),
    output: listOf(notice),
    topics: ["notices"],
  }),
  getUnreadNotices: route({
    method: "GET",
    path: "/me/notices/unread",
    summary: "How many notices are unread, with the newest of them",
    access: "signedIn",
    output: unreadNotices,
    topics: ["notices"],
  }),
  markNoticeRead: route({
    method: "POST",
    path: "/me/notices/:noticeId/read",
    summary: "Mark one notice as read",
    access: "signedIn",
    output: notice,
    topics: ["notices"],
  }),
  markAllNoticesRead: route({
    method: "POST",
    path: "/me/notices/read",
    summary: "Mark every notice as read",
    access: "signedIn",
    output: done,
    topics: ["notices"],
  }),
  getNoticeSwitches: route({
    method: "GET",
    path: "/me/notice-switches",
    summary: "The groups of notices that are switched off",
    access: "account",
    output: noticeSwitches,
    topics: ["me"],
  }),
  setNoticeSwitch: route({
    method: "PATCH",
    path: "/me/notice-switches",
    summary: "Switch a group of notices on or off",
    access: "account",
    input: z.object({ group: z.enum(noticeGroups), isOn: z.boolean() }),
    output: noticeSwitches,
    topics: ["me"],
  }),
  savePushToken: route({
    method: "PUT",
    path: "/me/push-token",
    summary: "Register this device for push",
    access: "account",
    input: z.object({ token: text(600).min(1) }),
    output: done,
    topics: [],
  }),
};
