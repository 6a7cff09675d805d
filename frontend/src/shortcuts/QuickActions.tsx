import type { Membership } from "@studiolo/contract/auth/routes";
import { useContext, useEffect, useEffectEvent, type ReactNode } from "react";
import { leaveOpenWork } from "../components/overlays/openWork";
import { Privacy } from "../components/overlays/Veil";
import { offerQuickActions, watchQuickActions, type QuickAction } from "../device/quickActions";
import { goTo } from "../navigation/goTo";
import { useMe, useMembership } from "../store/hooks";
import { useSwitchTo } from "../studios/useSwitchTo";

interface Shortcut {
  action: QuickAction;
  screen: "Today" | "Book" | "Home";
  isForStaff: boolean;
}

const shortcuts: Shortcut[] = [
  { action: { id: "today", title: "Today", iosIcon: "symbol:sun.max" }, screen: "Today", isForStaff: true },
  {
    action: { id: "book", title: "Book", iosIcon: "symbol:calendar.badge.plus" },
    screen: "Book",
    isForStaff: false,
  },
  {
    action: { id: "bookings", title: "My bookings", iosIcon: "symbol:list.bullet" },
    screen: "Home",
    isForStaff: false,
  },
];

/** Someone with no studio yet is a client. */
function suits({ isForStaff }: Shortcut, membership: Membership | null): boolean {
  return isForStaff === Boolean(membership?.staffId);
}

/** Offers the account's quick actions, and opens the one that was pressed, switching mode where it has to. */
export function QuickActions(): ReactNode {
  const { memberships } = useMe();
  const active = useMembership();
  const switchTo = useSwitchTo();
  const isLocked = useContext(Privacy) === "locked";

  useEffect(() => {
    const offered = shortcuts.filter((shortcut) =>
      [active, ...memberships].some((one) => suits(shortcut, one)),
    );
    offerQuickActions(offered.map(({ action }) => action));
  }, [active, memberships]);

  const open = useEffectEvent(async (id: string) => {
    const shortcut = shortcuts.find(({ action }) => action.id === id);
    if (!shortcut || !(await leaveOpenWork("sheets"))) return;
    if (suits(shortcut, active)) return goTo(shortcut.screen);
    const other = memberships.find((one) => suits(shortcut, one));
    if (other) await switchTo(other, () => goTo(shortcut.screen));
  });
  useEffect(() => (isLocked ? undefined : watchQuickActions((id) => void open(id))), [isLocked]);

  return null;
}
