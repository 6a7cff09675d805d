import { noticeGroups, type NoticeGroup } from "@studiolo/contract/notices/kinds";
import type { Role } from "@studiolo/contract/route";
import type { ReactNode } from "react";
import { Card } from "../components/Card";
import { SwitchRow } from "../components/forms/SwitchField";
import { Column } from "../components/layout";
import { RowList } from "../components/ListRow";
import { Loaded } from "../components/Loaded";
import { showToast } from "../components/overlays/overlayState";
import { Text } from "../components/Text";
import { notifications } from "../device/notifications";
import { useMe } from "../store/hooks";
import { useNoticeSwitches, useSetNoticeSwitch } from "./api";
import { switchLabels } from "./switchLabels";
import { useNotificationConsent } from "./useNotificationConsent";

const systemSettings = notifications.openSettings ? "your phone's settings" : "your browser's site settings";

function DeviceSwitch(): ReactNode {
  const { consent, ask } = useNotificationConsent();

  async function change(): Promise<void> {
    if (consent === "undecided") await ask();
    else if (notifications.openSettings) await notifications.openSettings();
    else showToast(`Change this in ${systemSettings}.`, { tone: "neutral" });
  }

  return (
    <SwitchRow
      label="Alerts on this device"
      hint={consent === "denied" ? `Blocked in ${systemSettings}` : undefined}
      isOn={consent === "granted"}
      onChange={change}
    />
  );
}

function KindSwitches({
  title,
  roles,
  off,
}: {
  title: string;
  roles: Role[];
  off: NoticeGroup[];
}): ReactNode {
  const setSwitch = useSetNoticeSwitch();
  const cache = useNoticeSwitches.useCache();
  const groups = noticeGroups.filter((group) =>
    switchLabels[group].roles.some((role) => roles.includes(role)),
  );

  async function change(group: NoticeGroup, isOn: boolean): Promise<void> {
    const undo = cache.edit({}, (switches) => {
      switches.off = isOn ? switches.off.filter((other) => other !== group) : [...switches.off, group];
    });
    await setSwitch({ group, isOn }).catch((error: unknown) => {
      undo();
      throw error;
    });
  }

  if (groups.length === 0) return null;
  return (
    <Column gap="tight">
      <Text kind="caps" level={3}>
        {title}
      </Text>
      <RowList>
        {groups.map((group) => (
          <SwitchRow
            key={group}
            label={switchLabels[group].label}
            hint={switchLabels[group].hint}
            isOn={!off.includes(group)}
            onChange={(isOn) => change(group, isOn)}
          />
        ))}
      </RowList>
    </Column>
  );
}

/** This device's permission, and the account's switches, which hold for its devices and bots alike. */
export function NotificationSettings(): ReactNode {
  const switches = useNoticeSwitches({});
  const held = useMe().memberships.map(({ role }) => role);
  const asStaff = held.filter((role) => role !== "client");
  const isClient = held.includes("client") || asStaff.length === 0;
  return (
    <Card title="Notifications">
      <DeviceSwitch />
      <Loaded reading={switches}>
        {({ off }) => (
          <>
            <KindSwitches title="When you work" roles={asStaff} off={off} />
            {isClient && <KindSwitches title="When you book" roles={["client"]} off={off} />}
          </>
        )}
      </Loaded>
    </Card>
  );
}
