import Feather from "@expo/vector-icons/Feather";
import { memo, type ReactNode } from "react";
import { inks, type Ink } from "./Text";

export type IconName = keyof typeof Feather.glyphMap;
export const iconFont = Feather.font;

interface IconProps {
  name: IconName;
  size?: number;
  ink?: Ink;
}

export const Icon = memo(function Icon({ name, size = 18, ink = "second" }: IconProps): ReactNode {
  return <Feather name={name} size={size} color={inks[ink]} aria-hidden />;
});
