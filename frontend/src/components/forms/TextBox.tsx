import { createContext, useContext, useState, type ReactNode, type Ref } from "react";
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { palette } from "../../theme";
import { boxPadding, boxStyle, boxText } from "./boxStyle";
import { SheetTextInput } from "./SheetTextInput";

export const InBottomSheet = createContext(false);

/** People expect that of a browser. On a phone they press the key to close the keyboard. */
export const submitsByReturnKey = Platform.OS === "web";

export interface TextBoxProps extends Omit<TextInputProps, "style"> {
  spoken: string;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A bare text input. In a form, use `TextField`. */
export function TextBox({ spoken, hasError, leading, trailing, onBlur, ...rest }: TextBoxProps): ReactNode {
  const Input = useContext(InBottomSheet) ? SheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[boxStyle(hasError), styles.box, isFocused && styles.focused]}>
      {Boolean(leading) && <View style={styles.leading}>{leading}</View>}
      <Input
        aria-label={spoken}
        aria-invalid={hasError}
        placeholderTextColor={palette.textFaint}
        {...rest}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          rest.multiline && { minHeight: 24 + 22 * (rest.numberOfLines ?? 3), textAlignVertical: "top" },
        ]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: "row", alignItems: "center" },
  focused: { outlineWidth: 2, outlineStyle: "solid", outlineColor: palette.action, outlineOffset: -1 },
  leading: { paddingLeft: boxPadding },
  input: {
    ...boxText,
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: boxPadding,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
});
