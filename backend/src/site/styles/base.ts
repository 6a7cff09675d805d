import { corner, palette, serviceColour, serviceColourCount, space } from "@studiolo/contract/tokens";

const variables = [
  ...Object.entries(palette).map(([name, colour]) => `--${name}: ${colour};`),
  ...Object.entries(space).map(([name, size]) => `--${name}: ${size}px;`),
  ...Object.entries(corner).map(([name, size]) => `--${name}Corner: ${size}px;`),
];

const serviceColours = Array.from(
  { length: serviceColourCount },
  (_, index) => `.colour${index} { --edge: ${serviceColour(index).edge}; }`,
);

export const baseStyles = `
  :root { ${variables.join("")} --gutter: var(--base); color-scheme: only light; scroll-padding-top: 72px; }
  ${serviceColours.join("")}
  @media (min-width: 768px) { :root { --gutter: var(--wide); } }

  * { box-sizing: border-box; min-width: 0; margin: 0; }
  body {
    display: flex; flex-direction: column; min-height: 100vh;
    font: 1rem/1.5 Figtree, system-ui, sans-serif; overflow-wrap: break-word;
    color: var(--text); background: var(--page);
  }
  main { flex: 1; }
  h1, h2, h3 { font-weight: 800; line-height: 1.15; letter-spacing: -0.02em; color: var(--navy); }
  h1 { font-size: clamp(1.75rem, 5vw, 2.5rem); }
  h2 { font-size: 1.375rem; }
  h3 { font-size: 1.125rem; letter-spacing: -0.01em; }
  a { font-weight: 600; color: var(--action); text-underline-offset: 3px; }
  a:active, button:active, summary:active { opacity: 0.7; }
  b { font-weight: 700; }
  p { text-wrap: pretty; }
  h1, .tagline { text-wrap: balance; }
  ul { padding: 0; list-style: none; }
  img, svg { display: block; }
  small { display: block; font-size: 0.875rem; font-weight: 400; color: var(--textSecond); }
  :focus-visible { outline: 3px solid var(--focus, var(--action)); outline-offset: 2px; }

  .wrap { width: 100%; max-width: 1200px; margin-inline: auto; padding-inline: var(--gutter); }
  .stack { display: grid; gap: var(--base); align-content: start; }
  .stack.tight { gap: var(--tight); }
  .row { display: flex; flex-wrap: wrap; align-items: center; gap: var(--snug); }
  .spread { justify-content: space-between; }
  .grid { display: grid; gap: var(--snug); grid-template-columns: repeat(auto-fill, minmax(min(100%, 220px), 1fr)); }

  .caps { font-size: 0.75rem; font-weight: 800; letter-spacing: 0.1em; text-transform: uppercase; color: var(--action); }
  .second { color: var(--textSecond); }
  .typed { white-space: pre-line; }
  .icon {
    flex: none; width: 20px; height: 20px;
    fill: none; stroke: currentColor; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round;
  }

  .card, .list { border: 1px solid var(--line); border-radius: var(--cardCorner); background: var(--white); }
  .card { padding: clamp(var(--base), 4vw, var(--loose)); }
  .list { overflow: hidden; }
  .list > * + * { border-top: 1px solid var(--line); }
  .dark { --focus: var(--white); border-color: var(--navyDeep); color: var(--onNavy); background: var(--navyDeep); }
  .dark :is(h1, h2, h3, b), .dark a:not(.button) { color: var(--white); }
  .dark small { color: var(--onNavyFaint); }
  .dark :is(.caps, .icon) { color: var(--cyan); }

  .facts li { display: flex; gap: var(--snug); }
  .facts .icon { margin-top: 2px; }
  .stars { width: 100px; height: 20px; fill: var(--navyTint); }
  .dark .stars { fill: var(--navyRaised); }
  .stars .lit { fill: var(--cyan); }
`;
