import { dayOf, timeOf, type Instant } from "@studiolo/contract/time";
import { dayText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "../components/Icon";
import { Row } from "../components/layout";
import { Text } from "../components/Text";
import { useAppSelector, useIsOffline, useMembership, useNow } from "../store/hooks";
import type { CopiesState } from "../store/savedCopies";
import { space, tones } from "../theme";

function newestOf({ byKey }: CopiesState, keyPart: string): Instant | undefined {
  const times = Object.entries(byKey).flatMap(([key, copy]) => (key.includes(keyPart) ? copy.askedAt : []));
  return times.sort().at(-1);
}

function useLastUpdate(): string {
  const membership = useMembership();
  const now = useNow();
  // Staff look at their studio, and clients at their own bookings.
  const updatedAt = useAppSelector(({ copies }) =>
    newestOf(copies, membership?.staffId ? membership.studio.id : "/me/"),
  );
  if (!updatedAt || !membership) return "";
  const { timeZone } = membership.studio;
  const day = dayOf(updatedAt, timeZone);
  return ` Last updated ${day === dayOf(now, timeZone) ? "today" : dayText(day)} at ${timeOf(updatedAt, timeZone)}.`;
}

function Strip(): ReactNode {
  return (
    <Row role="status" testID="offline-banner" style={styles.strip}>
      <Icon name="wifi-off" size={16} ink="caution" />
      <Text kind="label" ink="caution">
        You are offline.{useLastUpdate()}
      </Text>
    </Row>
  );
}

export function OfflineBanner(): ReactNode {
  return useIsOffline() && <Strip />;
}

const styles = StyleSheet.create({
  strip: {
    justifyContent: "center",
    paddingHorizontal: space.base,
    paddingVertical: space.tight,
    backgroundColor: tones.caution.tint,
  },
});
