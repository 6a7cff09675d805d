import type { Notice } from "@studiolo/contract/notices/routes";
import type { PushPayload } from "@studiolo/contract/push";
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from "react";
import { ignoreFailure } from "../api/failure";
import { showToast } from "../components/overlays/overlayState";
import { notifications } from "../device/notifications";
import { useAppServices } from "../device/services";
import { useIsInFront } from "../device/useIsInFront";
import { navigationRef } from "../navigation/goTo";
import { useMembership } from "../store/hooks";
import { useMarkNoticeRead, useUnreadNotices } from "./api";
import { useDismissAtSignOut, usePushRegistration } from "./deviceUpkeep";
import { payloadOf, useOpenNotice } from "./useOpenNotice";

const longestToast = 140;

function toastText({ title, body }: PushPayload): string {
  const characters = [...body];
  return `${title}\n${characters.slice(0, longestToast).join("")}${characters.length > longestToast ? "…" : ""}`;
}

/** A message in the open thread is read as it arrives, and a banner would only cover the reply box. */
function isChatOnScreen(
  { subject, forStaff, studioId }: PushPayload,
  activeStudioId: string | undefined,
): boolean {
  if (subject?.type !== "conversation" || studioId !== activeStudioId) return false;
  const { name, params = {} } = navigationRef.getCurrentRoute() ?? {};
  return forStaff ? "conversationId" in params && params.conversationId === subject.id : name === "Chat";
}

/** Oldest first. The list holds only the newest few, so reading one brings an old notice into it, which is no news. */
function arrivals(before: Notice[], now: Notice[]): Notice[] {
  const isOld = ({ id, at }: Notice): boolean => before.some((known) => known.id === id || known.at > at);
  const firstOld = now.findIndex(isOld);
  return now.slice(0, firstOld < 0 ? undefined : firstOld).reverse();
}

/** Raises one banner for each new notice, whether the socket or a push brings it first, and opens tapped ones. */
export function NoticeListener(): ReactNode {
  const { push } = useAppServices();
  const openNotice = useOpenNotice();
  const markRead = useMarkNoticeRead();
  const isInFront = useIsInFront();
  const activeStudioId = useMembership()?.studio.id;
  const unread = useUnreadNotices({}).data?.items;
  const [announced] = useState(() => new Set<string>());
  const listed = useRef<Notice[]>(undefined);
  usePushRegistration();
  useDismissAtSignOut();

  // A toast outlives this render, and its button must act on the studio that is active by then.
  const open = useRef(openNotice);
  useEffect(() => {
    open.current = openNotice;
  });

  const announce = useEffectEvent(async (notice: PushPayload): Promise<void> => {
    if (announced.has(notice.noticeId)) return;
    announced.add(notice.noticeId);
    if (isInFront && isChatOnScreen(notice, activeStudioId)) {
      markRead({ noticeId: notice.noticeId }).catch(ignoreFailure);
      return;
    }
    if (await notifications.show(notice)) return;
    showToast(toastText(notice), {
      tone: "neutral",
      action: { label: "Open", onPress: () => open.current(notice) },
    });
  });

  useEffect(() => {
    if (!unread) return;
    // What waited at the start shows as the count on the bell.
    if (!listed.current) unread.forEach(({ id }) => announced.add(id));
    else arrivals(listed.current, unread).forEach((notice) => void announce(payloadOf(notice)));
    listed.current = unread;
  }, [unread, announced]);

  useEffect(() => push?.onReceive((notice) => void announce(notice)), [push]);
  useEffect(() => notifications.onTap((notice) => void open.current(notice)), []);

  return null;
}
