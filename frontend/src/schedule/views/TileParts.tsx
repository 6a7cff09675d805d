import { memo, type ReactNode } from "react";
import { Text } from "react-native";
import type { TileTextProps } from "./tile";

export { Tappable as TileButton } from "../../components/Tappable";

export const TileText = memo(function TileText({ lines = 1, ...text }: TileTextProps): ReactNode {
  return <Text {...text} numberOfLines={lines} />;
});
