import { memo, type ReactNode } from "react";
import { Text } from "react-native";
import type { TileLinesProps, TileTextProps } from "./tile";

export { View as TileBox } from "react-native";
export { Tappable as TileButton } from "../../components/Tappable";

export const TileText = memo(function TileText({ lines = 1, ...text }: TileTextProps): ReactNode {
  return <Text {...text} numberOfLines={lines} />;
});

export function TileLines({ lines }: TileLinesProps): ReactNode {
  return lines.map(({ text, style }, index) => (
    <TileText key={index} style={style}>
      {text}
    </TileText>
  ));
}
