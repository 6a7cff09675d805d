import { zoneName } from "@studiolo/contract/wording";
import moment from "moment-timezone";
import type { ReactNode } from "react";
import { Icon } from "./Icon";
import { Row } from "./layout";
import { Text } from "./Text";

/** "Berlin time" where this device's clock differs from the studio's, otherwise null. */
export function foreignZoneName(timeZone: string): string | null {
  if (moment().utcOffset() === moment.tz(timeZone).utcOffset()) return null;
  return zoneName(timeZone);
}

export function ZoneNote({ timeZone }: { timeZone: string }): ReactNode {
  const name = foreignZoneName(timeZone);
  if (!name) return null;
  return (
    <Row>
      <Icon name="globe" size={14} />
      <Text kind="detail">All times are {name}</Text>
    </Row>
  );
}
