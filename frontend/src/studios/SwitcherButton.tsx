import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar } from "../components/Avatar";
import { Icon } from "../components/Icon";
import { Tappable } from "../components/Tappable";
import { Text } from "../components/Text";
import { goTo } from "../navigation/goTo";
import { useMe, useMembership } from "../store/hooks";
import { corner, palette, space } from "../theme";
import { seatName } from "./labels";

export function SwitcherButton({ onNavy }: { onNavy?: boolean }): ReactNode {
  const me = useMe();
  const membership = useMembership();
  const title = membership?.studio.name ?? me.name;
  const detail = membership ? seatName(membership) : "No studio yet";
  return (
    <Tappable
      spoken={`Switch studio: ${title}, ${detail}`}
      onPress={() => goTo("Studios")}
      style={[styles.button, onNavy && styles.card]}
    >
      <Avatar name={title} size={36} />
      <View style={[styles.names, onNavy && styles.wideNames]}>
        <Text kind="strong" ink={onNavy ? "white" : "text"} numberOfLines={1}>
          {title}
        </Text>
        <Text kind="tiny" ink={onNavy ? "onNavy" : "faint"}>
          {detail}
        </Text>
      </View>
      <Icon name="chevron-down" ink={onNavy ? "onNavy" : "faint"} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 10 },
  card: { padding: space.snug, borderRadius: corner.control, backgroundColor: palette.navyRaised },
  names: { flexShrink: 1 },
  wideNames: { flexGrow: 1 },
});
