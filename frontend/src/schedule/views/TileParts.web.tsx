import { memo, type ReactNode } from "react";
import { StyleSheet, unstable_createElement as createElement } from "react-native-web";
import type { TappableProps } from "../../components/Tappable";
import { minTarget } from "../../theme";
import type { TileTextProps } from "./tile";

/** The timeline wraps each tile in an unnamed control of its own, which would be a second stop for the keyboard. */
function skipWrapper(button: HTMLElement | null): void {
  if (button?.parentElement?.tabIndex === 0) button.parentElement.tabIndex = -1;
}

// A week has hundreds of these, and the browser's own elements draw several times faster than Pressable and Text.

export function TileButton({ spoken, onPress, style, testID, children }: TappableProps): ReactNode {
  const button = { type: "button", "aria-label": spoken, onClick: onPress, dataSet: { dims: "" }, testID };
  return createElement("button", { ...button, ref: skipWrapper, style: [styles.button, style], children });
}

export const TileText = memo(function TileText({ lines = 1, style, children }: TileTextProps): ReactNode {
  return createElement("span", {
    style: [styles.text, lines === 1 ? styles.oneLine : styles.twoLines, style],
    children,
  });
});

const styles = StyleSheet.create({
  button: {
    display: "flex",
    flexDirection: "column",
    alignItems: "stretch",
    minHeight: minTarget,
    margin: 0,
    borderStyle: "solid",
    backgroundColor: "transparent",
    textAlign: "left",
    cursor: "pointer",
  },
  text: { maxWidth: "100%", overflow: "clip", textOverflow: "ellipsis", unicodeBidi: "plaintext" },
  oneLine: { whiteSpace: "nowrap" },
  twoLines: {
    display: "-webkit-box",
    WebkitBoxOrient: "vertical",
    WebkitLineClamp: 2,
    whiteSpace: "pre-wrap",
    overflowWrap: "break-word",
  },
});
