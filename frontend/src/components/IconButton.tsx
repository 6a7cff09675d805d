import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { corner, palette } from "../theme";
import { Icon, type IconName } from "./Icon";
import { Tappable, type TappableProps } from "./Tappable";
import type { Ink } from "./Text";

interface IconButtonProps extends Pick<TappableProps, "spoken" | "onPress" | "disabled" | "testID"> {
  icon: IconName;
  ink?: Ink;
  /** Without a border and fill. */
  bare?: boolean;
}

export function IconButton({ icon, ink = "navy", bare, ...rest }: IconButtonProps): ReactNode {
  return (
    <Tappable {...rest} style={[styles.button, !bare && styles.framed]}>
      <Icon name={icon} size={20} ink={ink} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: corner.control },
  framed: { borderWidth: 1, borderColor: palette.line, backgroundColor: palette.white },
});
