import { noticesRoutes } from "@studiolo/contract/notices/routes";
import { definePages } from "../api/definePages";
import { defineRead } from "../api/defineRead";
import { defineWrite } from "../api/defineWrite";

export const useNotices = definePages(noticesRoutes.listNotices);
export const useUnreadNotices = defineRead(noticesRoutes.getUnreadNotices);
export const useNoticeSwitches = defineRead(noticesRoutes.getNoticeSwitches);
export const useSetNoticeSwitch = defineWrite(noticesRoutes.setNoticeSwitch);
export const useMarkAllNoticesRead = defineWrite(noticesRoutes.markAllNoticesRead);
export const useMarkNoticeRead = defineWrite(noticesRoutes.markNoticeRead, { isQuiet: true });
export const useSavePushToken = defineWrite(noticesRoutes.savePushToken, { isQuiet: true });

export function useUnreadNoticeCount(): number | undefined {
  return useUnreadNotices({}).data?.count;
}
