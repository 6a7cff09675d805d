import { ButtonSpinner, Button as GluestackButton } from "@gluestack-ui/themed";
import { memo, useCallback, type ReactNode } from "react";
import { StyleSheet, type GestureResponderEvent } from "react-native";
import { corner, minTarget, palette, space } from "../theme";
import { Icon, type IconName } from "./Icon";
import { isSecondTap } from "./isSecondTap";
import { inks, Text, type Ink } from "./Text";
import { useAction } from "./useAction";

const kinds = {
  primary: { ink: "white", backgroundColor: palette.action, borderColor: palette.action },
  secondary: { ink: "action", backgroundColor: palette.white, borderColor: palette.navyTint },
  quiet: { ink: "action", backgroundColor: "transparent", borderColor: "transparent" },
  good: { ink: "good", backgroundColor: palette.goodTint, borderColor: palette.goodTint },
  danger: { ink: "danger", backgroundColor: palette.dangerTint, borderColor: palette.dangerTint },
} satisfies Record<string, { ink: Ink; backgroundColor: string; borderColor: string }>;

export interface ButtonProps {
  /** Says the effect: "Take €12.00". */
  label: string;
  /** For screen readers, where the label alone would not tell rows apart. */
  spoken?: string;
  /** While a returned promise is pending, the button spins and ignores taps. A `Failure` becomes a toast. */
  onPress(): unknown;
  kind?: keyof typeof kinds;
  icon?: IconName;
  small?: boolean;
  /** Shares the width of its row. */
  grow?: boolean;
  disabled?: boolean;
  isBusy?: boolean;
  testID?: string;
}

export function Button({ onPress, isBusy, ...look }: ButtonProps): ReactNode {
  const { run, isBusy: isRunning } = useAction(onPress);
  const isInRow = look.spoken !== undefined;
  const press = useCallback(
    (event?: GestureResponderEvent) =>
      isInRow && event && isSecondTap(run, look.label, event) ? undefined : run(),
    [run, look.label, isInRow],
  );
  return <ButtonFace {...look} onPress={press} isBusy={isBusy || isRunning} />;
}

// Gluestack works its styles out anew at each drawing, which is slow.
const ButtonFace = memo(function ButtonFace({
  label,
  spoken,
  onPress,
  kind = "primary",
  icon,
  small,
  grow,
  disabled,
  isBusy,
  testID,
}: ButtonProps): ReactNode {
  const { ink, ...surface } = kinds[kind];
  const leading = icon && <Icon name={icon} size={16} ink={ink} />;
  return (
    <GluestackButton
      aria-label={spoken ?? label}
      isDisabled={disabled}
      onPress={onPress}
      testID={testID}
      style={[styles.button, surface, small && styles.small, grow && styles.grow]}
    >
      {isBusy ? <ButtonSpinner color={inks[ink]} aria-hidden /> : leading}
      <Text kind={small ? "label" : "strong"} ink={ink} align="center">
        {label}
      </Text>
    </GluestackButton>
  );
});

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    maxWidth: "100%",
    gap: space.tight,
    paddingHorizontal: space.base,
    paddingVertical: space.tight,
    borderRadius: corner.control,
    borderWidth: 1,
  },
  small: { minHeight: minTarget, minWidth: minTarget, gap: 6, paddingHorizontal: space.snug },
  grow: { flexGrow: 1, flexShrink: 1 },
});
