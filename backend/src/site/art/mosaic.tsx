import { palette } from "@studiolo/contract/tokens";
import { fields, type Field } from "@studiolo/contract/vocabulary";
import type { ReactNode, SVGProps } from "react";
import { z } from "zod";
import { motifs, plainShapes } from "./tiles";

const colourings = [
  { ground: palette.cyan, main: palette.navyRaised, accent: palette.white },
  { ground: palette.navyRaised, main: palette.cyan, accent: palette.actionTint },
  { ground: palette.actionTint, main: palette.action, accent: palette.cyan },
  { ground: palette.action, main: palette.white, accent: palette.navyRaised },
  { ground: palette.navy, main: palette.navyTint, accent: palette.cyan },
];
const variantCount = colourings.length * plainShapes.length;

export const mosaicChoice = z.object({
  field: z.enum(fields),
  variant: z.coerce.number().int().gte(0).lt(variantCount),
});
export type MosaicChoice = z.infer<typeof mosaicChoice>;

/** Each studio keeps one arrangement for good, so that neighbours' websites differ. */
export function mosaicOf({ id, field }: { id: string; field: Field }): MosaicChoice {
  return { field, variant: parseInt(id.slice(-4), 16) % variantCount };
}

function inTurn<Item>(items: Item[], turn: number): Item {
  return items[turn % items.length] as Item;
}

interface TileProps extends SVGProps<SVGSVGElement> {
  choice: MosaicChoice;
  /** The tile's place, counted row by row. */
  index: number;
  columns: number;
  /** Without a motif. Alone, a ball or a mirror would say more about the studio than we know. */
  plain?: boolean;
}

/** The field's motifs and plain shapes alternate as on a chessboard, and no two neighbours share a ground. */
export function Tile({
  choice: { field, variant },
  index,
  columns,
  plain,
  ...placing
}: TileProps): ReactNode {
  const [row, column] = [Math.floor(index / columns), index % columns];
  const drawings = plain || (row + column) % 2 === 1 ? plainShapes : motifs[field];
  const { main, accent, cuts } = inTurn(drawings, variant + Math.floor(index / 2));
  const colours = inTurn(colourings, variant + column + 2 * row);
  return (
    <svg viewBox="0 0 100 100" {...placing}>
      <path d="M-1-1h102v102H-1z" fill={colours.ground} />
      <path d={main} fill={colours.main} />
      <path d={accent} fill={colours.accent} />
      {cuts && <path d={cuts} fill="none" stroke={colours.ground} strokeWidth={4} />}
    </svg>
  );
}
