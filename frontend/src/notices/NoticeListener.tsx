import type { PushPayload } from "@studiolo/contract/push";
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from "react";
import { showToast } from "../components/overlays/overlayState";
import { notifications } from "../device/notifications";
import { useAppServices } from "../device/services";
import { useAppDispatch, useMe } from "../store/hooks";
import { useSavePushToken, useUnreadNotices } from "./api";
import { payloadOf, useOpenNotice } from "./useOpenNotice";

const longestToast = 140;

function toastText({ title, body }: PushPayload): string {
  const characters = [...body];
  return `${title}\n${characters.slice(0, longestToast).join("")}${characters.length > longestToast ? "…" : ""}`;
}

/** A sign-in by bot gets no push, as a device hears of all the account's studios. */
function usePushRegistration(): void {
  const { push } = useAppServices();
  const mayRegister = useMe().onlyStudioId === null;
  const savePushToken = useSavePushToken();
  useEffect(() => {
    if (!push || !mayRegister) return;
    push
      .register()
      .then((token) => (token ? savePushToken({ token }) : null))
      // The next start tries again.
      .catch(() => undefined);
  }, [push, mayRegister, savePushToken]);
}

/** Banners hold names, so they leave with the account. Closing the app leaves them. */
function useDismissAtSignOut(): void {
  const dispatch = useAppDispatch();
  useEffect(
    () => () =>
      dispatch((_dispatch, getState) => {
        if (!getState().account.token) void notifications.dismissAll();
      }),
    [dispatch],
  );
}

/** Raises one banner for each new notice, whether the socket or a push brings it first, and opens tapped ones. */
export function NoticeListener(): ReactNode {
  const { push } = useAppServices();
  const openNotice = useOpenNotice();
  const unread = useUnreadNotices({}).data?.items;
  const [announced] = useState(() => new Set<string>());
  const hasCaughtUp = useRef(false);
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
    if (await notifications.show(notice)) return;
    showToast(toastText(notice), {
      tone: "neutral",
      action: { label: "Open", onPress: () => open.current(notice) },
    });
  });

  useEffect(() => {
    if (!unread) return;
    for (const notice of [...unread].reverse()) {
      // What waited at the start shows as the count on the bell.
      if (hasCaughtUp.current) void announce(payloadOf(notice));
      else announced.add(notice.id);
    }
    hasCaughtUp.current = true;
  }, [unread, announced]);

  useEffect(() => push?.onReceive((notice) => void announce(notice)), [push]);
  useEffect(() => notifications.onTap((notice) => void open.current(notice)), []);

  return null;
}
