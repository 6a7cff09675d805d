import { Avatar as GluestackAvatar } from "@gluestack-ui/themed";
import { initialsOf } from "@studiolo/contract/wording";
import { memo, type ReactNode } from "react";
import { palette } from "../theme";
import { Text } from "./Text";

export const Avatar = memo(function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactNode {
  return (
    <GluestackAvatar aria-hidden style={{ width: size, height: size, backgroundColor: palette.navyTint }}>
      <Text kind="strong" ink="navy" allowFontScaling={false} style={{ fontSize: size * 0.36 }}>
        {initialsOf(name)}
      </Text>
    </GluestackAvatar>
  );
});
