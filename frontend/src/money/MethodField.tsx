import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { StyleSheet } from "react-native";
import { FieldFrame, useField, type FieldProps } from "../components/forms/FieldFrame";
import { Icon } from "../components/Icon";
import { Row } from "../components/layout";
import { Tappable } from "../components/Tappable";
import { Text } from "../components/Text";
import { corner, palette, space } from "../theme";
import type { MethodOption } from "./labels";

/** How it is paid, as equal buttons that are easy to hit in a hurry. */
export function MethodField<Values extends FieldValues>({
  form,
  name,
  options,
  ...frame
}: FieldProps<Values> & { options: MethodOption<string>[] }): ReactNode {
  const field = useField<string, Values>({ form, name });
  return (
    <FieldFrame {...frame} error={field.error}>
      <Row role="radiogroup" aria-label={frame.label} wrap>
        {options.map(({ value, label, icon }) => {
          const isChosen = value === field.value;
          const ink = isChosen ? "white" : "navy";
          return (
            <Tappable
              key={value}
              role="radio"
              spoken={label}
              isChosen={isChosen}
              onPress={() => field.onChange(value)}
              style={[styles.method, isChosen && styles.chosen]}
            >
              <Icon name={icon} ink={ink} />
              <Text kind="label" ink={ink}>
                {label}
              </Text>
            </Tappable>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  method: {
    flex: 1,
    alignItems: "center",
    gap: 2,
    paddingVertical: space.tight,
    borderWidth: 1,
    borderRadius: corner.control,
    borderColor: palette.inputEdge,
  },
  chosen: { borderColor: palette.navy, backgroundColor: palette.navy },
});
