import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { corner, palette, space } from "../../theme";
import { Column } from "../layout";
import { Tappable } from "../Tappable";
import { Text } from "../Text";
import { FieldProblem, useField, type FieldProps } from "./FieldFrame";

interface SwitchRowProps {
  label: string;
  hint?: string;
  isOn: boolean;
  onChange(isOn: boolean): unknown;
  disabled?: boolean;
}

/** The whole row is the switch, which a thumb hits more easily than the knob. */
export function SwitchRow({ label, hint, isOn, onChange, disabled }: SwitchRowProps): ReactNode {
  return (
    <Tappable
      role="switch"
      spoken={label}
      isChosen={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <Column grow gap="none">
        <Text kind="strong">{label}</Text>
        {hint !== undefined && <Text kind="detail">{hint}</Text>}
      </Column>
      <View style={[styles.track, isOn && styles.on]}>
        <View style={styles.knob} />
      </View>
    </Tappable>
  );
}

export function SwitchField<Values extends FieldValues>({
  label,
  hint,
  ...field
}: FieldProps<Values>): ReactNode {
  const { value, error, onChange } = useField<boolean, Values>(field);
  return (
    <Column gap="hair">
      <SwitchRow label={label} hint={hint} isOn={Boolean(value)} onChange={onChange} />
      <FieldProblem error={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.base, paddingVertical: space.tight },
  track: { width: 48, padding: 3, borderRadius: corner.full, backgroundColor: palette.inputEdge },
  on: { alignItems: "flex-end", backgroundColor: palette.action },
  knob: { width: 22, height: 22, borderRadius: corner.full, backgroundColor: palette.white },
});
