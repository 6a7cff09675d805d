import "../../components/pressed.css";
import { weakMapMemoize } from "@reduxjs/toolkit";
import { memo, type ReactNode } from "react";
import { StyleSheet, unstable_createElement as createElement } from "react-native-web";
import type { TappableProps } from "../../components/Tappable";
import { minTarget } from "../../theme";
import type { TileBoxProps, TileLinesProps, TileTextProps } from "./tile";

// A week has hundreds of these, and the browser's own elements draw several times faster than Pressable and Text.

const classesOfEach = weakMapMemoize(
  (...style: unknown[]) => createElement("div", { style }).props.className,
);

/** Takes entries of style sheets only. */
const classesOf = (...style: unknown[]): string => classesOfEach(...style.flat(2));

/** The timeline wraps each tile in an unnamed control of its own, which would be a second stop for the keyboard. */
function skipWrapper(button: HTMLElement | null): void {
  if (button?.parentElement?.tabIndex === 0) button.parentElement.tabIndex = -1;
}

export function TileButton({
  spoken,
  isChosen,
  onPress,
  style,
  testID,
  children,
}: Omit<TappableProps, "role" | "disabled">): ReactNode {
  return (
    <button
      ref={skipWrapper}
      type="button"
      aria-label={spoken}
      aria-current={isChosen || undefined}
      data-dims=""
      data-testid={testID}
      className={classesOf(styles.box, styles.button, style)}
      onClick={onPress}
    >
      {children}
    </button>
  );
}

export function TileBox({ style, children }: TileBoxProps): ReactNode {
  return <div className={classesOf(styles.box, style)}>{children}</div>;
}

export const TileText = memo(function TileText({ lines = 1, style, children }: TileTextProps): ReactNode {
  const fit = lines === 1 ? styles.oneLine : styles.twoLines;
  return <span className={classesOf(styles.text, fit, style)}>{children}</span>;
});

/** One block, as each clipped one costs the browser a layer of its own. */
export function TileLines({ lines }: TileLinesProps): ReactNode {
  return (
    <span className={classesOf(styles.text, styles.asTyped, lines[0]?.style)}>
      {lines.map(({ text, style }, index) => (
        <span key={index} className={classesOf(style)}>{`${text}\n`}</span>
      ))}
    </span>
  );
}

const styles = StyleSheet.create({
  box: { display: "flex", flexDirection: "column", alignItems: "stretch", boxSizing: "border-box" },
  button: {
    minHeight: minTarget,
    margin: 0,
    borderStyle: "solid",
    backgroundColor: "transparent",
    textAlign: "left",
    cursor: "pointer",
  },
  text: { maxWidth: "100%", overflow: "clip", textOverflow: "ellipsis", unicodeBidi: "plaintext" },
  oneLine: { whiteSpace: "nowrap" },
  asTyped: { whiteSpace: "pre" },
  twoLines: {
    display: "-webkit-box",
    WebkitBoxOrient: "vertical",
    WebkitLineClamp: 2,
    whiteSpace: "pre-wrap",
    overflowWrap: "break-word",
  },
});
