import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "../components/Icon";
import { Row } from "../components/layout";
import { Text } from "../components/Text";
import { useIsOffline } from "../store/hooks";
import { useLastUpdate } from "../store/useLastUpdate";
import { space, tones } from "../theme";

function Strip(): ReactNode {
  const lastUpdate = useLastUpdate();
  return (
    <Row role="status" testID="offline-banner" style={styles.strip}>
      <Icon name="wifi-off" size={16} ink="caution" />
      <Text kind="label" ink="caution">
        You are offline.{lastUpdate && ` Last updated ${lastUpdate}.`}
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
