import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { corner, palette, space } from "../theme";
import type { ChoiceProps } from "./Chip";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

/** A switch between two to four choices. */
export function Segments<Value>({ spoken, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={spoken} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={String(option.value)}
            role="radio"
            spoken={option.label}
            isChosen={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChosen && styles.chosen]}
          >
            <Text kind="label" ink={isChosen ? "white" : "second"} align="center">
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: corner.control, backgroundColor: palette.navyWash },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.snug,
    borderRadius: corner.control,
  },
  chosen: { backgroundColor: palette.navy },
});
