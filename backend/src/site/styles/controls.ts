import { minTarget } from "@studiolo/contract/tokens";

export const controlStyles = `
  .button {
    display: inline-flex; align-items: center; justify-content: center; gap: var(--tight);
    min-height: 48px; padding: var(--tight) 20px;
    border: 1px solid transparent; border-radius: var(--controlCorner);
    font: inherit; font-weight: 700; line-height: 1.25; text-align: center; text-decoration: none;
    color: var(--white); background: var(--action); cursor: pointer;
  }
  .button:hover { filter: brightness(0.96); }
  .button.small { min-height: ${minTarget}px; padding-inline: var(--base); font-size: 0.875rem; }
  .button.secondary { border-color: var(--navyTint); color: var(--action); background: var(--white); }
  .button.danger { color: var(--danger); background: var(--dangerTint); }
  .button.quiet { min-height: ${minTarget}px; padding: 0; font-size: 0.9375rem; color: var(--action); background: none; }
  .dark .button { color: var(--text); background: var(--cyan); }
  .dark .button.secondary { border-color: var(--onNavyFaint); color: var(--white); background: none; }

  .chips { display: flex; gap: var(--tight); overflow-x: auto; margin: -6px calc(-1 * var(--gutter)); padding: 6px var(--gutter); }
  .chips a {
    display: flex; flex: none; align-items: center; max-width: 100%; min-height: ${minTarget}px; padding: var(--hair) var(--base);
    border: 1px solid var(--line); border-radius: var(--fullCorner);
    font-size: 0.875rem; line-height: 1.2; text-decoration: none; color: var(--textSecond); background: var(--white);
  }
  .chips a[aria-current] { border-color: var(--navy); color: var(--white); background: var(--navy); }
  .chips.wrapping { flex-wrap: wrap; }
  @media (min-width: 768px) { .chips { flex-wrap: wrap; } }

  .field { display: grid; gap: var(--hair); align-content: start; }
  .field > label, legend { padding: 0; font-size: 0.875rem; font-weight: 600; color: var(--textSecond); }
  .field :is(input, textarea, select) {
    width: 100%; min-height: 48px; padding: 11px var(--snug);
    border: 1px solid var(--inputEdge); border-radius: var(--controlCorner);
    font: inherit; color: var(--text); background: var(--white); outline-offset: -1px; resize: vertical;
  }
  .field [aria-invalid] { border-color: var(--danger); }
  .field .error { font-weight: 600; color: var(--danger); }
  .field [name=code] { font-size: 1.5rem; font-weight: 800; letter-spacing: 0.3em; text-align: center; }
  .pair { display: grid; gap: var(--base); grid-template-columns: repeat(auto-fit, minmax(min(100%, 220px), 1fr)); }

  fieldset { padding: 0; border: 0; }
  legend { margin-bottom: var(--hair); }
  .option {
    display: flex; align-items: center; gap: var(--snug); min-height: 48px; padding: var(--tight) var(--snug);
    border: 1px solid var(--line); border-radius: var(--controlCorner); font-weight: 600; cursor: pointer;
  }
  .option input { flex: none; width: 20px; height: 20px; accent-color: var(--action); }
  .option:has(:checked) { border-color: var(--action); background: var(--actionTint); }
  fieldset:has([value=child]:not(:checked)) .field { display: none; }

  .note {
    display: flex; gap: var(--snug); padding: var(--snug) var(--base); border-radius: var(--controlCorner);
    font-size: 0.9375rem; font-weight: 600; line-height: 1.4; color: var(--action); background: var(--actionTint);
  }
  .note.good { color: var(--good); background: var(--goodTint); }
  .note.caution { color: var(--caution); background: var(--cautionTint); }
  .note.danger { color: var(--danger); background: var(--dangerTint); }

  summary.button { display: flex; list-style: none; }
  summary::-webkit-details-marker { display: none; }
  summary + * { margin-top: var(--snug); }
`;
