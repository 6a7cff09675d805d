import { noticesRoutes } from "@studiolo/contract/notices/routes";
import type { Feature } from "../platform/feature";
import { handle } from "../platform/http/handlers";
import { getUnreadNotices, listNotices } from "./listNotices";
import { markAllNoticesRead, markNoticeRead } from "./markRead";
import { getNoticeSwitches, setNoticeSwitch } from "./noticeSwitches";
import { deliverMail } from "./outbox/deliverMail";
import { deliverPush } from "./outbox/deliverPush";
import { removeOldDeliveries } from "./outbox/removeOldDeliveries";
import { savePushToken } from "./savePushToken";

export const noticesFeature: Feature = {
  jobs: [deliverMail, deliverPush, removeOldDeliveries],
  handlers: [
    handle(noticesRoutes.listNotices, ({ runtime, caller, input }) => listNotices(runtime.db, caller, input)),
    handle(noticesRoutes.getUnreadNotices, ({ runtime, caller }) => getUnreadNotices(runtime.db, caller)),
    handle(noticesRoutes.markNoticeRead, ({ runtime, caller, input }) =>
      markNoticeRead(runtime.db, caller, input.noticeId),
    ),
    handle(noticesRoutes.markAllNoticesRead, async ({ runtime, caller }) => {
      await markAllNoticesRead(runtime.db, caller);
      return {};
    }),
    handle(noticesRoutes.getNoticeSwitches, ({ runtime, caller }) =>
      getNoticeSwitches(runtime.db, caller.userId),
    ),
    handle(noticesRoutes.setNoticeSwitch, ({ runtime, caller, input }) =>
      setNoticeSwitch(runtime.db, caller.userId, input),
    ),
    handle(noticesRoutes.savePushToken, async ({ runtime, caller, input }) => {
      await savePushToken(runtime.db, caller, input.token);
      return {};
    }),
  ],
};
