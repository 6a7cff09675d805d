/** The look of the app, the websites and mail. No colour is written anywhere else. */
export const palette = {
  navy: "#1B3B6F",
  navyDeep: "#142D52",
  navyRaised: "#2D4B7B",
  navyTint: "#D9E4F2",
  navyWash: "#EEF3F9",
  action: "#0074A2",
  actionTint: "#E0F7FC",
  cyan: "#00A8E8",
  text: "#0F172A",
  textSecond: "#475569",
  textFaint: "#5B6B82",
  onNavy: "#E2E8F0",
  onNavyFaint: "#B4C0D0",
  page: "#F8FAFC",
  white: "#FFFFFF",
  line: "#E2E8F0",
  inputEdge: "#8391A7",
  good: "#007A63",
  goodTint: "#E0FBF6",
  caution: "#B45309",
  cautionTint: "#FEF3C7",
  danger: "#C62F35",
  dangerTint: "#FFE8E8",
  scrim: "#0F172A80",
} as const;

const serviceColours = [
  "#0074A2",
  "#007A63",
  "#7C3AED",
  "#B45309",
  "#BE185D",
  "#1B3B6F",
  "#4D7C0F",
  "#C62F35",
];
export const serviceColourCount = serviceColours.length;

/** A service's border colour, and the same at 8% for its fill. */
export function serviceColour(index: number): { edge: string; fill: string } {
  const edge = serviceColours[index % serviceColourCount] ?? palette.action;
  return { edge, fill: `${edge}14` };
}

export const space = { hair: 4, tight: 8, snug: 12, base: 16, loose: 24, wide: 32 } as const;
export const corner = { small: 8, control: 12, card: 16, feature: 20, full: 999 } as const;
export const minTarget = 44;
