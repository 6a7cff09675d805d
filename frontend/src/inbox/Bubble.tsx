import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../components/Text";
import { corner, palette, space } from "../theme";

interface BubbleProps {
  text: string;
  /** Who and when, or how sending stands. */
  note: string;
  isOwn: boolean;
  hasFailed?: boolean;
}

export function Bubble({ text, note, isOwn, hasFailed }: BubbleProps): ReactNode {
  const isDark = isOwn && !hasFailed;
  const lightNoteInk = hasFailed ? "danger" : "faint";
  return (
    <View
      testID="message"
      style={[styles.bubble, isOwn ? styles.own : styles.other, hasFailed && styles.failed]}
    >
      <Text ink={isDark ? "white" : "text"} selectable>
        {text}
      </Text>
      <Text kind="tiny" ink={isDark ? "onNavyFaint" : lightNoteInk} align="right">
        {note}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: "84%",
    gap: 2,
    marginTop: space.tight,
    paddingHorizontal: space.snug,
    paddingVertical: space.tight,
    borderRadius: corner.card,
    borderWidth: 1,
  },
  own: {
    alignSelf: "flex-end",
    borderBottomRightRadius: space.hair,
    borderColor: palette.navy,
    backgroundColor: palette.navy,
  },
  other: {
    alignSelf: "flex-start",
    borderBottomLeftRadius: space.hair,
    borderColor: palette.line,
    backgroundColor: palette.white,
  },
  failed: { borderColor: palette.dangerTint, backgroundColor: palette.dangerTint },
});
