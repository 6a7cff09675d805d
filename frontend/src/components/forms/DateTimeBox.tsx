import DateTimePicker from "@react-native-community/datetimepicker";
import { dateText } from "@studiolo/contract/wording";
import moment from "moment";
import { useState, type ReactNode } from "react";
import { Platform, StyleSheet } from "react-native";
import { palette } from "../../theme";
import { Icon } from "../Icon";
import { Tappable } from "../Tappable";
import { Text } from "../Text";
import { boxPadding, boxStyle } from "./boxStyle";
import type { PickerProps } from "./pickerProps";

const formats = { date: "YYYY-MM-DD", time: "HH:mm" };
const iosDisplays = { date: "inline", time: "spinner" } as const;

/** The picker only carries the digits. Noon, or a day without a clock change, keeps the phone's zone out of them. */
function carrierOf({ mode, value }: Pick<PickerProps, "mode" | "value">): Date {
  if (!value) return new Date();
  return moment(mode === "date" ? `${value}T12:00` : `2001-01-15T${value}`).toDate();
}

export function DateTimeBox({ mode, spoken, value, onChange, hasError }: PickerProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const shown = (value && mode === "date" ? dateText(value) : value) || "Choose";

  function pick(picked: Date): void {
    // Android shows a dialog that has closed by now; the wheel on iOS stays until the box is tapped again.
    if (Platform.OS === "android" || mode === "date") setIsOpen(false);
    onChange(moment(picked).format(formats[mode]));
  }

  return (
    <>
      <Tappable
        spoken={`${spoken}, ${shown}`}
        onPress={() => setIsOpen(!isOpen)}
        style={[boxStyle(hasError), styles.box]}
      >
        <Text>{shown}</Text>
        <Icon name={mode === "date" ? "calendar" : "clock"} />
      </Tappable>
      {isOpen && (
        <DateTimePicker
          mode={mode}
          value={carrierOf({ mode, value })}
          display={Platform.OS === "ios" ? iosDisplays[mode] : "default"}
          accentColor={palette.action}
          onValueChange={(_event, picked) => pick(picked)}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: boxPadding,
  },
});
