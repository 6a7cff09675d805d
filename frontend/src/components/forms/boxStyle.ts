import { corner, font, palette, space } from "../../theme";

/** The frame that every kind of input shares. */
export function boxStyle(hasError?: boolean) {
  return {
    minHeight: 48,
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: hasError ? palette.danger : palette.inputEdge,
    backgroundColor: palette.white,
  };
}

export const boxPadding = space.snug;

// Under 16, Safari zooms the page when an input gets the focus.
export const boxText = { fontFamily: font.regular, fontSize: 16, color: palette.text };
