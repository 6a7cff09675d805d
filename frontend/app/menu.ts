import type { Membership } from "@studiolo/contract/auth/routes";
import { vocabulary, type Words } from "@studiolo/contract/vocabulary";
import { useMemo } from "react";
import type { IconName } from "../src/components/Icon";
import type { ScreenEntry, ScreenName } from "../src/navigation/screenEntry";
import { useMembership } from "../src/store/hooks";
import { featureScreens } from "./featureScreens";

export interface MenuItem extends Pick<ScreenEntry, "useWaitingCount"> {
  screen: ScreenName;
  label: string;
  icon: IconName;
}

export interface MenuGroup {
  title: string;
  items: MenuItem[];
}

function wholeMenu(words: Words): MenuGroup[] {
  return [
    {
      title: "Every day",
      items: [
        { screen: "Today", label: "Today", icon: "sun" },
        { screen: "Schedule", label: "Schedule", icon: "calendar" },
        { screen: "Clients", label: words.Clients, icon: "users" },
        { screen: "Inbox", label: "Inbox", icon: "inbox" },
        { screen: "Home", label: "Home", icon: "home" },
        { screen: "Book", label: "Book", icon: "calendar" },
        { screen: "Chat", label: "Chat", icon: "message-circle" },
        { screen: "Requests", label: "Requests", icon: "git-pull-request" },
        { screen: "BuyPass", label: "Buy a pass", icon: "credit-card" },
        { screen: "Family", label: "Family", icon: "users" },
      ],
    },
    {
      title: "Finance",
      items: [
        { screen: "Money", label: "Money", icon: "bar-chart-2" },
        { screen: "Payroll", label: "Payroll", icon: "briefcase" },
        { screen: "MyPay", label: "My pay", icon: "briefcase" },
        { screen: "PassTypes", label: "Passes", icon: "credit-card" },
      ],
    },
    {
      title: "Online",
      items: [
        { screen: "Website", label: "Website", icon: "globe" },
        { screen: "Reviews", label: "Reviews", icon: "star" },
        { screen: "Photos", label: "Photos", icon: "camera" },
        { screen: "Bots", label: "Bots", icon: "send" },
      ],
    },
    {
      title: "Studio",
      items: [
        { screen: "Services", label: "Services", icon: "tag" },
        { screen: "Team", label: "Team", icon: "user-check" },
        { screen: "WorkingHours", label: "Working hours", icon: "clock" },
        { screen: "Closures", label: "Closed days", icon: "moon" },
        { screen: "ChangeLog", label: "Change log", icon: "list" },
        { screen: "Import", label: "Import", icon: "upload" },
        { screen: "StudioSettings", label: "Studio settings", icon: "sliders" },
      ],
    },
    {
      title: "Account",
      items: [
        { screen: "Notices", label: "Notifications", icon: "bell" },
        { screen: "Settings", label: "Settings", icon: "settings" },
      ],
    },
  ];
}

/** An item shows where its screen exists for the role. */
function menuOf(membership: Membership | null): MenuGroup[] {
  const role = membership?.role ?? "client";

  function shown(item: MenuItem): MenuItem[] {
    const entry = featureScreens.find(({ name, roles }) => name === item.screen && roles.includes(role));
    if (!entry || (item.screen === "BuyPass" && !membership?.studio.onlinePayment)) return [];
    return [
      {
        ...item,
        useWaitingCount: membership || entry.worksWithoutStudio ? entry.useWaitingCount : undefined,
      },
    ];
  }

  return wholeMenu(vocabulary[membership?.studio.field ?? "sport"])
    .map(({ title, items }) => ({ title, items: items.flatMap(shown) }))
    .filter(({ items }) => items.length > 0);
}

/** The menu of the active mode. */
export function useMenu(): MenuGroup[] {
  const membership = useMembership();
  return useMemo(() => menuOf(membership), [membership]);
}
