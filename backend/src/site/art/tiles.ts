import type { Field } from "@studiolo/contract/vocabulary";

/** A drawing on a 100-unit square: two filled paths, then lines cut through them in the ground's colour. */
interface Drawing {
  main: string;
  accent: string;
  cuts?: string;
}

function disc(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y}a1 1 0 0 1 ${radius * 2} 0a1 1 0 0 1-${radius * 2} 0`;
}

const quarter = "M0 100V0a100 100 0 0 1 100 100z";

const shapes = {
  sunrise: { main: quarter, accent: "M0 100V55a45 45 0 0 1 45 45z" },
  eclipse: { main: disc(50, 50, 50), accent: disc(50, 68, 22) },
  bowls: { main: "M0 0a1 1 0 0 0 100 0z", accent: "M0 50a1 1 0 0 0 100 0z" },
  dots: { main: disc(25, 25, 25) + disc(75, 75, 25), accent: disc(75, 25, 11) + disc(25, 75, 11) },
  lanes: {
    main: "M100 100H0A100 100 0 0 1 100 0z",
    accent: "M100 100H75a25 25 0 0 1 25-25z",
    cuts: "M25 100a75 75 0 0 1 75-75M50 100a50 50 0 0 1 50-50M75 100a25 25 0 0 1 25-25",
  },
  leaf: { main: "M0 100A100 100 0 0 1 100 0z", accent: "M0 100A100 100 0 0 0 100 0z" },
};

const sport = {
  ball: {
    main: disc(50, 50, 33),
    accent: "M50 17a1 1 0 0 1 0 66z",
    cuts: "M50 10v80M10 50h80M24 22q22 28 0 56M76 22q-22 28 0 56",
  },
  stretch: {
    main: "M20 30a1 1 0 0 0 60 0H68a1 1 0 0 1-36 0zM50 50L28 86h14l8-14 8 14h14z",
    accent: disc(50, 28, 11),
  },
  dumbbell: {
    main: "M24 28h13v44H24zM63 28h13v44H63zM37 45h26v10H37z",
    accent: "M12 38h9v24h-9zM79 38h9v24h-9z",
  },
  stopwatch: {
    main: `${disc(50, 56, 30)}M41 14h18v8H41z`,
    accent: "M50 56V26a30 30 0 0 1 30 30z",
    cuts: "M50 24v32h32",
  },
  sprint: { main: "M16 24h17l21 26-21 26H16l21-26z", accent: "M46 24h17l21 26-21 26H46l21-26z" },
  kettlebell: { main: "M35 84a27 27 0 1 1 30 0z", accent: "M30 36a1 1 0 0 1 40 0h-9a1 1 0 0 0-22 0z" },
};

const beauty = {
  lotus: {
    main: "M50 78Q14 78 12 40q34 2 38 38q4-36 38-38q-2 38-38 38z",
    accent: "M50 18q28 30 0 60q-28-30 0-60z",
    cuts: "M50 16q31 32 0 64q-31-32 0-64z",
  },
  sparkle: {
    main: "M44 22q3 31 32 34q-29 3-32 32q-3-29-32-32q29-3 32-34z",
    accent: "M74 12q1 13 14 14q-13 1-14 14q-1-13-14-14q13-1 14-14z",
  },
  drop: {
    main: "M50 14Q76 44 76 60a1 1 0 0 1-52 0Q24 44 50 14z",
    accent: "M50 14Q76 44 76 60a26 26 0 0 1-26 26z",
  },
  mirror: {
    main: `${disc(50, 39, 26)}M45 62h10v22a1 1 0 0 1-10 0z`,
    accent: disc(50, 39, 18),
    cuts: "M42 41l10-10M50 46l8-8",
  },
  flower: {
    main: disc(50, 31, 16) + disc(69, 50, 16) + disc(50, 69, 16) + disc(31, 50, 16),
    accent: disc(50, 50, 12),
    cuts: disc(50, 50, 13),
  },
  polish: {
    main: "M28 86V66a18 18 0 0 1 18-18h8a18 18 0 0 1 18 18v20z",
    accent: "M44 14h12l3 30H41z",
    cuts: "M39 66v12",
  },
};

const education = {
  book: { main: "M48 34q-14-11-34-8v42q20-3 34 8z", accent: "M52 34q14-11 34-8v42q-20-3-34 8z" },
  pencil: { main: "M26 58l32-32 16 16-32 32z", accent: "M23 61l16 16-21 5zM61 23l7-7 16 16-7 7z" },
  bulb: {
    main: "M38 68q0-6-6-12a25 25 0 1 1 36 0q-6 6-6 12z",
    accent: "M39 72h22v3a1 1 0 0 1-22 0z",
    cuts: "M50 70V48l-8-8m8 8l8-8",
  },
  notes: { main: "M37 25l41-9v50h-6V32l-29 6v35h-6z", accent: disc(31, 73, 12) + disc(66, 66, 12) },
  square: { main: "M20 80V18l62 62z", accent: disc(70, 32, 12), cuts: "M33 67V50l17 17z" },
  cap: { main: "M50 22l40 18-40 18-40-18z", accent: "M28 53l22 10 22-10v16q-22 16-44 0zM81 48l4-2v24h-4z" },
};

export const plainShapes: Drawing[] = Object.values(shapes);

export const motifs: Record<Field, Drawing[]> = {
  sport: Object.values(sport),
  beauty: Object.values(beauty),
  education: Object.values(education),
};
