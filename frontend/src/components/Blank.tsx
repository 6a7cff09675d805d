import { useContext, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { corner, palette, space } from "../theme";
import { Button, type ButtonProps } from "./Button";
import { Card, IsOnSurface } from "./Card";
import { Icon, type IconName } from "./Icon";
import { Row } from "./layout";
import { Text } from "./Text";

interface BlankProps {
  icon: IconName;
  title: string;
  text?: string;
  /** The next steps; the first is the main one. */
  actions?: ButtonProps[];
}

/** What stands where there is nothing to show. On a bare page it brings its own card. */
export function Blank({ icon, title, text, actions = [] }: BlankProps): ReactNode {
  const content = (
    <View style={styles.blank}>
      <View style={styles.disc}>
        <Icon name={icon} size={26} ink="navy" />
      </View>
      <Text kind="heading" align="center">
        {title}
      </Text>
      {text !== undefined && (
        <Text ink="second" align="center" style={styles.text}>
          {text}
        </Text>
      )}
      {actions.length > 0 && (
        <Row wrap style={styles.actions}>
          {actions.map((action, index) => (
            <Button key={action.label} kind={index === 0 ? "primary" : "secondary"} {...action} />
          ))}
        </Row>
      )}
    </View>
  );
  return useContext(IsOnSurface) ? content : <Card>{content}</Card>;
}

const styles = StyleSheet.create({
  blank: {
    alignItems: "center",
    gap: space.tight,
    paddingVertical: space.loose,
    paddingHorizontal: space.tight,
  },
  disc: {
    width: 64,
    height: 64,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.full,
    backgroundColor: palette.navyWash,
  },
  text: { maxWidth: 340 },
  actions: { justifyContent: "center", marginTop: space.tight },
});
