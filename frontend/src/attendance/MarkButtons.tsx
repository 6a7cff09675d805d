import type { RegisterRow } from "@studiolo/contract/attendance/register";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Row } from "../components/layout";
import { Tappable } from "../components/Tappable";
import { Text } from "../components/Text";
import { showFailure } from "../components/useAction";
import { corner, palette, space } from "../theme";
import type { Mark } from "./useMarking";

const choices = [
  { status: "attended", label: "Attended", fill: palette.good },
  { status: "noshow", label: "No-show", fill: palette.danger },
] as const;
type Choice = (typeof choices)[number]["status"];

/** Tapping the chosen one again does nothing, so that a double tap cannot take a mark back. */
export function MarkButtons({ row, mark }: { row: RegisterRow; mark: Mark }): ReactNode {
  // Shown at once, ahead of the rest of the register.
  const [tapped, setTapped] = useState<Choice>();

  // The button does not wait for the answer, so that the last tap counts however slow the network is.
  function choose(status: Choice): void {
    setTapped(status);
    void mark([row], status)
      .catch(showFailure)
      .finally(() => setTapped((latest) => (latest === status ? undefined : latest)));
  }

  return (
    <Row role="radiogroup" aria-label={`Attendance of ${row.name}`}>
      {choices.map(({ status, label, fill }) => {
        const isChosen = (tapped ?? row.status) === status;
        return (
          <Tappable
            key={status}
            role="radio"
            spoken={`${label}: ${row.name}`}
            isChosen={isChosen}
            onPress={() => !isChosen && choose(status)}
            style={[styles.choice, isChosen && { borderColor: fill, backgroundColor: fill }]}
          >
            <Text kind="label" ink={isChosen ? "white" : "navy"}>
              {label}
            </Text>
          </Tappable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.tight,
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: palette.navyTint,
  },
});
