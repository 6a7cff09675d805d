import type { Me, Membership } from "@studiolo/contract/auth/routes";
import type { Notice } from "@studiolo/contract/notices/routes";
import type { PushPayload } from "@studiolo/contract/push";
import { ignoreFailure } from "../api/failure";
import { useRefreshAccount } from "../auth/api";
import { leaveOpenWork } from "../components/overlays/openWork";
import { showToast } from "../components/overlays/overlayState";
import { goTo } from "../navigation/goTo";
import { useMe, useMembership } from "../store/hooks";
import { useSwitchTo } from "../studios/useSwitchTo";
import { useMarkNoticeRead } from "./api";

export function payloadOf({ id, studioId, forStaff, title, body, subject }: Notice): PushPayload {
  return { noticeId: id, studioId, forStaff, title, body, subject };
}

function goToSubject({ subject, forStaff, studioId }: PushPayload): void {
  switch (subject?.type) {
    case "booking":
      return forStaff ? goTo("Schedule") : goTo("BookingDetail", { bookingId: subject.id });
    case "session":
      return forStaff ? goTo("SessionDetail", { sessionId: subject.id }) : goTo("Book");
    case "conversation":
      return forStaff ? goTo("Thread", { conversationId: subject.id }) : goTo("Chat");
    case "pass":
      return goTo("PassDetail", { passId: subject.id, studioId });
    case "review":
      return goTo(forStaff ? "Reviews" : "Home");
    case "request":
      return goTo("Requests");
    case "bot":
      return goTo("Bots");
    case undefined:
      return goTo(forStaff ? "Schedule" : "Home");
  }
}

function membershipFor(me: Me | undefined, { studioId, forStaff }: PushPayload): Membership | undefined {
  return me?.memberships.find(
    ({ studio, role }) => studio.id === studioId && (role !== "client") === forStaff,
  );
}

/** Marks a notice as read and opens its subject, in the studio and mode that it belongs to. */
export function useOpenNotice(): (notice: PushPayload) => Promise<void> {
  const me = useMe();
  const active = useMembership();
  const switchTo = useSwitchTo();
  const markRead = useMarkNoticeRead();
  const refreshAccount = useRefreshAccount();

  return async (notice) => {
    if (!(await leaveOpenWork("sheets"))) return;
    markRead({ noticeId: notice.noticeId }).catch(ignoreFailure);
    // The notice may be this device's first news of a studio.
    const membership =
      membershipFor(me, notice) ?? membershipFor(await refreshAccount().catch(ignoreFailure), notice);
    if (!membership)
      showToast("This studio is not among yours, so the notification cannot open.", { tone: "danger" });
    else if (membership === active) goToSubject(notice);
    else await switchTo(membership, () => goToSubject(notice));
  };
}
