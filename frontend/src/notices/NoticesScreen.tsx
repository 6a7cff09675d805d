import type { Notice } from "@studiolo/contract/notices/routes";
import { dayOf, daysBetween, type Instant } from "@studiolo/contract/time";
import { longDayText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { Banner } from "../components/Banner";
import { Blank } from "../components/Blank";
import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { RowList } from "../components/ListRow";
import { Loaded } from "../components/Loaded";
import { Page } from "../components/Page";
import { goTo } from "../navigation/goTo";
import { useMe, useNow } from "../store/hooks";
import { useMarkAllNoticesRead, useNotices, useUnreadNoticeCount } from "./api";
import { NoticeRow } from "./NoticeRow";
import { useNotificationConsent } from "./useNotificationConsent";
import { payloadOf, useOpenNotice } from "./useOpenNotice";

function byDay(notices: Notice[], now: Instant): [string, Notice[]][] {
  const days = new Map<string, Notice[]>();
  for (const notice of notices) {
    const day = dayOf(notice.at, notice.timeZone);
    const title = ["Today", "Yesterday"][daysBetween(day, dayOf(now, notice.timeZone))] ?? longDayText(day);
    days.set(title, [...(days.get(title) ?? []), notice]);
  }
  return [...days];
}

function NoticeDays({ notices }: { notices: Notice[] }): ReactNode {
  const now = useNow();
  const openNotice = useOpenNotice();
  const hasSeveralStudios = new Set(useMe().memberships.map(({ studio }) => studio.id)).size > 1;
  const markAllRead = useMarkAllNoticesRead();
  const markAll = useUnreadNoticeCount()
    ? { label: "Mark all read", onPress: () => markAllRead({}) }
    : undefined;
  if (notices.length === 0) {
    return (
      <Card>
        <Blank
          icon="bell"
          title="No notifications yet"
          text="Bookings, changes, reminders and messages will show here."
          actions={[{ label: "Choose what you hear of", kind: "secondary", onPress: () => goTo("Settings") }]}
        />
      </Card>
    );
  }
  return byDay(notices, now).map(([title, ofTheDay], index) => (
    <Card key={title} title={title} link={index === 0 ? markAll : undefined}>
      <RowList>
        {ofTheDay.map((notice) => (
          <NoticeRow
            key={notice.id}
            notice={notice}
            namesStudio={hasSeveralStudios}
            onPress={() => openNotice(payloadOf(notice))}
          />
        ))}
      </RowList>
    </Card>
  ));
}

export function NoticesScreen(): ReactNode {
  const notices = useNotices({ limit: 30 });
  const { consent, ask } = useNotificationConsent();
  return (
    <Page area="Account" title="Notifications" onRefresh={notices.refetch} narrow>
      {consent === "undecided" && (
        <Banner
          icon="bell"
          text="Let this device alert you to news."
          action={{ label: "Turn on", onPress: ask }}
        />
      )}
      <Loaded reading={notices}>{(items) => <NoticeDays notices={items} />}</Loaded>
      {notices.hasMore && <Button label="Show earlier" kind="secondary" onPress={notices.loadMore} />}
    </Page>
  );
}
