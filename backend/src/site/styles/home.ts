export const homeStyles = `
  .hero .wrap { display: grid; gap: var(--wide); align-items: center; padding-top: 40px; }
  .hero h1 { font-size: clamp(2.5rem, 7vw, 4.25rem); line-height: 1.02; letter-spacing: -0.035em; }
  .hero h1.long { font-size: clamp(1.75rem, 5vw, 2.75rem); line-height: 1.1; }
  .tagline { max-width: 30em; margin-bottom: var(--tight); font-size: clamp(1.125rem, 2vw, 1.3125rem); line-height: 1.45; }
  .hero .facts { margin-top: var(--tight); font-size: 0.9375rem; }
  .mosaic { display: grid; grid-template-columns: repeat(4, 1fr); overflow: hidden; margin-inline: calc(-1 * var(--gutter)); }
  .mosaic > * { width: 100%; height: 100%; aspect-ratio: 1; }
  .mosaic img { grid-area: span 3 / span 3; object-fit: cover; }
  .mosaic > :nth-child(n + 9) { display: none; }

  .contents { padding-top: var(--base); }
  .section { display: grid; gap: 20px; padding-block: 40px; }
  .section + .section { border-top: 1px solid var(--line); }
  .section h2 { font-size: clamp(1.625rem, 3vw, 2rem); }

  .service { display: grid; grid-template-columns: 1fr auto; gap: var(--snug) 20px; align-items: center; padding: 20px; }
  .service > div { grid-column: 1 / -1; gap: var(--hair); padding-left: var(--base); border-left: 4px solid var(--edge); }
  .price { font-size: 1.25rem; font-weight: 800; color: var(--navy); }
  .service .price { padding-left: 20px; }

  .passes { align-items: stretch; }
  .pass { display: flex; flex: 1 1 max(136px, 30%); flex-direction: column; gap: var(--hair); border-radius: var(--featureCorner); }
  .pass h3 { font-size: 1rem; }
  .pass strong { display: block; font-size: 3.5rem; font-weight: 800; line-height: 1.1; letter-spacing: -0.04em; color: var(--cyan); }
  .pass .price { margin-top: auto; padding-top: var(--base); }

  .story { max-width: 38em; margin-bottom: var(--tight); font-size: clamp(1.0625rem, 2vw, 1.25rem); line-height: 1.6; }
  .person { display: flex; align-items: center; gap: var(--snug); line-height: 1.3; }
  .person > span {
    display: grid; flex: none; place-items: center; width: 52px; height: 52px; border-radius: 50%;
    font-weight: 800; color: var(--navy); background: var(--navyTint);
  }

  .gallery { display: grid; gap: var(--tight); grid-template-columns: repeat(2, 1fr); }
  .gallery a { display: block; }
  .gallery img { width: 100%; aspect-ratio: 4 / 3; object-fit: cover; border-radius: var(--controlCorner); background: var(--navyTint); }

  .quotes { columns: 300px; gap: var(--snug); margin-bottom: calc(-1 * var(--snug)); }
  .quotes li { break-inside: avoid; margin-bottom: var(--snug); }
  .score b { font-size: 2.5rem; font-weight: 800; letter-spacing: -0.03em; color: var(--navy); }

  .contacts { margin-top: var(--tight); }
  .contacts .icon { color: var(--action); }
  .contacts a { margin-block: -10px; padding-block: 10px; }

  @media (min-width: 768px) {
    .hero .wrap { grid-template-columns: 1fr min(46%, 520px); gap: 56px; padding-block: 72px 80px; }
    .mosaic { margin: 0; border-radius: var(--featureCorner); }
    .mosaic > :nth-child(n) { display: block; }
    .service { grid-template-columns: 1fr auto 136px; padding: var(--loose); }
    .service > div { grid-column: auto; }
    .gallery { grid-template-columns: repeat(3, 1fr); }
    .gallery li:first-child { grid-area: span 2 / span 2; }
    .gallery li:first-child * { height: 100%; }
  }
  @media (min-width: 1024px) {
    .contents { display: none; }
    .section { grid-template-columns: 300px 1fr; gap: 56px; padding-block: 64px; }
  }
`;
