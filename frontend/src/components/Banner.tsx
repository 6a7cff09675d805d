import { Alert } from "@gluestack-ui/themed";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { corner, space, tones, type Tone } from "../theme";
import { Button, type ButtonProps } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Row } from "./layout";
import { Text } from "./Text";

const usualIcons: Record<Tone, IconName> = {
  neutral: "info",
  action: "info",
  good: "check-circle",
  caution: "alert-triangle",
  danger: "alert-circle",
};

interface BannerProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  action?: Pick<ButtonProps, "label" | "onPress">;
  testID?: string;
}

export function Banner({
  text,
  tone = "action",
  icon = usualIcons[tone],
  action,
  testID,
}: BannerProps): ReactNode {
  return (
    <Alert
      role={tone === "danger" ? "alert" : "status"}
      testID={testID}
      style={[styles.banner, { backgroundColor: tones[tone].tint }]}
    >
      <Row style={styles.message}>
        <Icon name={icon} ink={tone} />
        <Text kind="label" ink={tone}>
          {text}
        </Text>
      </Row>
      {action && <Button {...action} kind="secondary" small />}
    </Alert>
  );
}

const styles = StyleSheet.create({
  banner: { flexWrap: "wrap", gap: space.tight, padding: space.snug, borderRadius: corner.control },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
});
