import "./coverable.css";
import { useIsFocused } from "@react-navigation/native";
import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ReactNode } from "react";

/** Under an opaque page the navigator sets `display: none`, and going back would lay the whole screen out again. */
export const pagePresentation: NativeStackNavigationOptions["presentation"] = "transparentModal";

/** A covered screen is out of sight and out of the keyboard's reach, but keeps its layout. */
export function Coverable({ children }: { children: ReactNode }): ReactNode {
  return <div className={useIsFocused() ? "screen" : "screen covered"}>{children}</div>;
}
