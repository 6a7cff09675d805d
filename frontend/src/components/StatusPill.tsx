import { Badge } from "@gluestack-ui/themed";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { corner, face, space, tones, type Tone } from "../theme";
import { Text } from "./Text";

export const StatusPill = memo(function StatusPill({
  label,
  tone = "neutral",
}: {
  label: string;
  tone?: Tone;
}): ReactNode {
  return (
    <Badge style={[styles.pill, { backgroundColor: tones[tone].tint }]}>
      <Text kind="tiny" ink={tone} style={styles.label}>
        {label}
      </Text>
    </Badge>
  );
});

const styles = StyleSheet.create({
  pill: {
    maxWidth: "100%",
    paddingHorizontal: space.tight,
    paddingVertical: space.hair,
    borderRadius: corner.control,
  },
  label: { ...face.bold, fontSize: 12 },
});
