import { Avatar as GluestackAvatar } from "@gluestack-ui/themed";
import type { ReactNode } from "react";
import { palette } from "../theme";
import { Text } from "./Text";

function initialsOf(name: string): string {
  const firstLetters = name.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? []);
  return firstLetters.slice(0, 2).join("").toUpperCase();
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactNode {
  return (
    <GluestackAvatar aria-hidden style={{ width: size, height: size, backgroundColor: palette.navyTint }}>
      <Text kind="strong" ink="navy" allowFontScaling={false} style={{ fontSize: size * 0.36 }}>
        {initialsOf(name)}
      </Text>
    </GluestackAvatar>
  );
}
