import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { minTarget, palette, space } from "../theme";
import { Row } from "./layout";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipProps {
  label: string;
  spoken?: string;
  isChosen?: boolean;
  role?: "radio" | "checkbox" | "button";
  onPress(): unknown;
}

export function Chip({ label, spoken = label, isChosen, role = "radio", onPress }: ChipProps): ReactNode {
  return (
    <Tappable
      spoken={spoken}
      role={role}
      isChosen={isChosen}
      onPress={onPress}
      style={[styles.chip, isChosen && styles.chosen]}
    >
      <Text kind="label" ink={isChosen ? "white" : "second"}>
        {label}
      </Text>
    </Tappable>
  );
}

export interface ChoiceProps<Value> {
  /** What the choice is about, for screen readers. */
  spoken: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): unknown;
}

/** One of several. The chips wrap, or with `scrolls` stay on one line. */
export function Chips<Value>({
  spoken,
  options,
  value,
  onChange,
  scrolls,
}: ChoiceProps<Value> & { scrolls?: boolean }): ReactNode {
  const chips = (
    <Row wrap={!scrolls} role="radiogroup" aria-label={spoken}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isChosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  if (!scrolls) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.line}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: "100%",
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 14,
    paddingVertical: space.hair,
    borderRadius: minTarget / 2,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.white,
  },
  chosen: { borderColor: palette.navy, backgroundColor: palette.navy },
  line: { flexGrow: 0, flexShrink: 0 },
});
