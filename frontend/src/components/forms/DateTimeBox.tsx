import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { dateText } from "@studiolo/contract/wording";
import moment from "moment";
import { useState, type ReactNode } from "react";
import { Keyboard, Platform, StyleSheet } from "react-native";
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

  const carrier = carrierOf({ mode, value });
  const pick = (picked: Date): void => onChange(moment(picked).format(formats[mode]));

  function toggle(): void {
    Keyboard.dismiss();
    if (Platform.OS === "android") {
      // As a component, Android's dialog would jump back to `value` at every redraw of the form.
      return DateTimePickerAndroid.open({
        mode,
        value: carrier,
        is24Hour: true,
        firstDayOfWeek: 1,
        onValueChange: (_event, picked) => pick(picked),
      });
    }
    // iOS reports only changes, so the value that it opens on could otherwise not be chosen.
    if (!value) pick(carrier);
    setIsOpen(!isOpen);
  }

  return (
    <>
      <Tappable spoken={`${spoken}, ${shown}`} onPress={toggle} style={[boxStyle(hasError), styles.box]}>
        <Text>{shown}</Text>
        <Icon name={mode === "date" ? "calendar" : "clock"} />
      </Tappable>
      {isOpen && (
        <DateTimePicker
          mode={mode}
          value={carrier}
          display={iosDisplays[mode]}
          locale="en-GB"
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
