import { initialsOf } from "@studiolo/contract/wording";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { palette } from "../theme";
import { Text } from "./Text";

export const Avatar = memo(function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactNode {
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <Text kind="strong" ink="navy" allowFontScaling={false} style={{ fontSize: size * 0.36 }}>
        {initialsOf(name)}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  disc: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 999,
    backgroundColor: palette.navyTint,
  },
});
