import { memo, type ReactNode } from "react";
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from "react-native";
import { face, palette } from "../theme";

export const inks = {
  text: palette.text,
  second: palette.textSecond,
  neutral: palette.textSecond,
  faint: palette.textFaint,
  navy: palette.navy,
  action: palette.action,
  good: palette.good,
  caution: palette.caution,
  danger: palette.danger,
  white: palette.white,
  cyan: palette.cyan,
  onNavy: palette.onNavy,
  onNavyFaint: palette.onNavyFaint,
};
export type Ink = keyof typeof inks;

interface TextProps extends NativeTextProps {
  kind?: keyof typeof textKinds;
  ink?: Ink;
  align?: "center" | "right";
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
}

export const Text = memo(function Text({
  kind = "body",
  ink,
  align,
  level,
  style,
  ...rest
}: TextProps): ReactNode {
  const heading = level && { role: "heading" as const, "aria-level": level };
  return (
    <NativeText
      {...heading}
      {...rest}
      style={[textKinds[kind], ink && inkStyles[ink], align && alignments[align], style]}
    />
  );
});

// A browser turns a style sheet into classes once, and an inline style into CSS at every drawing.
const inkStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(inks).map(([ink, color]) => [ink, { color }])),
);
const alignments = StyleSheet.create({ center: { textAlign: "center" }, right: { textAlign: "right" } });

const base = { flexShrink: 1, minWidth: 0, color: palette.text };

export const textKinds = StyleSheet.create({
  hero: { ...base, ...face.heavy, fontSize: 56, lineHeight: 62, letterSpacing: -2 },
  display: {
    ...base,
    ...face.heavy,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.5,
    color: palette.navy,
  },
  title: {
    ...base,
    ...face.heavy,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.4,
    color: palette.navy,
  },
  heading: { ...base, ...face.heavy, fontSize: 17, lineHeight: 23, letterSpacing: -0.2 },
  strong: { ...base, ...face.bold, fontSize: 15, lineHeight: 21 },
  body: { ...base, ...face.regular, fontSize: 15, lineHeight: 22 },
  label: { ...base, ...face.semibold, fontSize: 13, lineHeight: 18, color: palette.textSecond },
  detail: { ...base, ...face.regular, fontSize: 13, lineHeight: 18, color: palette.textSecond },
  tiny: { ...base, ...face.semibold, fontSize: 11, lineHeight: 14, color: palette.textSecond },
  caps: {
    ...base,
    ...face.heavy,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1.1,
    textTransform: "uppercase",
    color: palette.textFaint,
  },
});
