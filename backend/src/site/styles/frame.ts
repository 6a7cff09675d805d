import { minTarget } from "@studiolo/contract/tokens";

export const frameStyles = `
  .top { position: sticky; top: 0; z-index: 1; border-bottom: 1px solid var(--navy); }
  .top .wrap { display: flex; align-items: center; gap: var(--tight); height: 64px; }
  .top a, .foot a {
    display: flex; flex: none; align-items: center; gap: var(--tight);
    min-width: ${minTarget}px; min-height: ${minTarget}px; text-decoration: none;
  }
  .top .brand { flex: 0 1 auto; gap: 10px; margin-right: auto; font-size: 1.0625rem; font-weight: 800; }
  .brand i {
    display: grid; flex: none; place-items: center; width: 36px; height: 36px;
    border-radius: 50%; font-size: 13px; font-style: normal; color: var(--navyDeep); background: var(--white);
  }
  .brand span { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
  .top .own { justify-content: center; }
  .top nav, .own span { display: none; }
  .top nav a:hover, .foot a:hover { text-decoration: underline; }

  .foot { padding-block: var(--loose); font-size: 0.875rem; }
  .foot b { font-size: 1.0625rem; }
  .foot nav { gap: 0 var(--loose); }

  .page { max-width: 860px; padding-block: clamp(var(--loose), 5vw, 48px) 64px; }
  .page.narrow { max-width: 600px; }
  .page > header { margin-bottom: var(--tight); }
  .back { justify-self: start; margin-top: calc(-1 * var(--snug)); }

  @media (min-width: 1024px) {
    .top .wrap { gap: var(--loose); font-size: 0.9375rem; }
    .top nav { display: flex; flex: none; gap: var(--loose); }
    .own span { display: block; }
  }
`;
