import { z } from "zod";
import { route } from "../route";
import { done, id, instant, listOf, text } from "../values";
import { noticeKinds, noticeSubject, type NoticeKind } from "./kinds";

export const notice = z.object({
  id,
  studioId: id,
  kind: z.enum(Object.keys(noticeKinds) as NoticeKind[]),
  title: z.string(),
  body: z.string(),
  subject: noticeSubject.nullable(),
  at: instant,
});
export type Notice = z.infer<typeof notice>;

export const noticesRoutes = {
  listNotices: route({
    method: "GET",
    path: "/me/notices",
    summary: "The account's notices, newest first",
    access: "signedIn",
    output: listOf(notice),
    topics: ["notices"],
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
