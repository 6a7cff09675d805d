import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon, type IconName } from "../components/Icon";
import { Column, Row } from "../components/layout";
import { Text } from "../components/Text";

/** What a deletion will do, a line for each effect. */
export function Consequences({ effects }: { effects: { icon: IconName; text: string }[] }): ReactNode {
  return (
    <Column>
      {effects.map(({ icon, text }) => (
        <Row key={icon} gap="snug" style={styles.effect}>
          <Column style={styles.icon}>
            <Icon name={icon} />
          </Column>
          <Text>{text}</Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  effect: { alignItems: "flex-start" },
  icon: { paddingTop: 2 },
});
