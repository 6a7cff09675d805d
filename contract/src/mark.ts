/** Studiolo's mark on a 48-unit square: the arched door of a small study, with a lamp lit inside. */
export const mark = {
  size: 48,
  arch: "M14 36V22a10 10 0 0 1 20 0v14M10 36h28",
  strokeWidth: 3.6,
  lamp: { cx: 24, cy: 24, r: 4 },
} as const;
