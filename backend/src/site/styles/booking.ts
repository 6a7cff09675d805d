export const bookingStyles = `
  .week { display: grid; grid-template-columns: repeat(7, 1fr); }
  .week a {
    display: grid; justify-items: center; align-content: start; min-height: 72px; padding-top: var(--tight);
    font-size: 0.75rem; line-height: 1.3; text-decoration: none; color: var(--textFaint); outline-offset: -3px;
  }
  .week.list a { border: 0; }
  .week b { font-size: 1.25rem; font-weight: 600; }
  .week .open b { font-weight: 800; color: var(--navy); }
  .week .open::after { content: ""; width: 6px; height: 6px; margin-top: var(--hair); border-radius: 50%; background: var(--cyan); }
  .week small { font-size: 0.6875rem; font-weight: 600; color: var(--caution); }
  .week [aria-current] { --focus: var(--cyan); background: var(--navy); }
  .week [aria-current], .week [aria-current] :is(b, small) { color: var(--white); }
  .turn.button { width: 44px; padding: 0; }

  .day { margin-top: var(--tight); font-size: 1rem; }
  .stack > :first-child > .day { margin-top: 0; }
  .slot {
    display: grid; grid-template-columns: auto 1fr auto; gap: var(--snug); align-items: center; padding: var(--snug);
    line-height: 1.35; text-decoration: none; color: var(--text); outline-offset: -3px;
  }
  a.slot:hover { background: var(--navyWash); }
  .slot time { min-width: 2.9em; font-weight: 800; font-variant-numeric: tabular-nums; color: var(--navy); }
  .slot > div { padding-left: var(--snug); border-left: 4px solid var(--edge); }
  .slot em { font-size: 0.875rem; font-style: normal; font-weight: 600; color: var(--good); }
  .slot em.caution { color: var(--caution); }

  .times { display: grid; gap: var(--tight); grid-template-columns: repeat(4, 1fr); }
  .times h4 { grid-column: 1 / -1; margin: var(--hair) 0 0; font-size: 0.875rem; font-weight: 600; color: var(--textSecond); }
  .times .button { padding: 0; font-variant-numeric: tabular-nums; }
  .empty { justify-items: center; padding-block: var(--wide); text-align: center; }
  .empty p { max-width: 26em; }
  .empty > .icon { width: 60px; height: 60px; padding: 17px; border-radius: 50%; overflow: visible; color: var(--navy); background: var(--navyWash); }

  .split { display: grid; gap: var(--base); align-items: start; }
  .ticket { border-radius: var(--featureCorner); }
  .ticket footer { padding-top: var(--base); border-top: 1px dashed var(--onNavyFaint); }

  .said { justify-self: start; max-width: 88%; padding: var(--snug) var(--base); border-bottom-left-radius: var(--hair); }
  .said.dark { justify-self: end; border-radius: var(--cardCorner); border-bottom-right-radius: var(--hair); }

  @media (max-width: 359px) {
    .week { margin-inline: calc(-1 * var(--gutter)); border-inline: 0; border-radius: 0; }
    .slot { gap: var(--tight); }
    .slot > div { padding-left: var(--tight); }
    .slot .button { padding-inline: 10px; }
  }
  @media (max-width: 767px) {
    .answering .ticket { order: 1; }
  }
  @media (min-width: 768px) {
    .slot { grid-template-columns: auto 1fr 96px; gap: 20px; padding-inline: 20px; }
    .slot > div { display: grid; grid-template-columns: 1fr auto; column-gap: var(--base); align-items: center; }
    .slot em { grid-area: 1 / 2 / span 2; }
    .times { grid-template-columns: repeat(8, 1fr); }
    .split { grid-template-columns: 2fr 3fr; gap: var(--loose); }
  }
`;
