import { PALETTES } from '@nature-guide/contract/palette';
import { colorVariables, FONT_RULES } from './stylesheet';

// The measures are those of the app's own screens, so that nothing moves when it takes over.
const RULES = `
.column { display: flex; flex-direction: column; height: 100%; max-width: 560px; margin: 0 auto; }
.scroller { flex: 1; overflow-y: auto; padding: 0 16px 24px; }
.stack { display: grid; grid-template-columns: minmax(0, 1fr); align-content: start; gap: 12px; }
.row { display: flex; flex-wrap: wrap; align-items: center; column-gap: 8px; }
header { display: flex; align-items: center; gap: 4px; min-height: 56px; padding: 4px 6px 0; }
header a { display: grid; place-items: center; width: 44px; height: 44px; }
header svg { width: 22px; fill: none; stroke: currentColor; stroke-width: 2; stroke-linecap: round; }
h1 { font-size: min(1.25rem, 26px); line-height: min(1.625rem, 33.8px); font-weight: 600; }
h2 { font-size: 1.5rem; line-height: 1.875rem; font-weight: 600; margin-bottom: 4px; }
b { font-weight: 600; }
.name { padding: 16px 16px 12px; font-size: min(1.875rem, 39px); line-height: min(2.25rem, 46.8px); }
.words { white-space: pre-wrap; overflow: hidden; }
.small { font-size: 0.875rem; line-height: 1.25rem; }
.caption { font-size: 0.75rem; line-height: 1rem; }
.figure { font-family: 'IBM Plex Mono', monospace; }
.line { max-width: 100%; overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
.faded { color: var(--faded); }
.fern { color: var(--fern); }
.amber { color: var(--amber); }
.river { color: var(--river); }
.card { padding: 12px; border: 1px solid var(--line); border-radius: 12px; background: var(--paper); }
.card.highlighted { border-color: var(--fern); }
.post { gap: 10px; }
.byline { display: grid; grid-template-columns: 40px minmax(0, 1fr); align-items: center; gap: 12px; }
.byline.small { grid-template-columns: 24px minmax(0, 1fr); gap: 8px; margin-bottom: 6px; }
.byline .stack { gap: 1px; }
.post .byline { min-height: 44px; margin: 0 36px -4px 0; }
.avatar { aspect-ratio: 1; width: 100%; border-radius: 50%; background: var(--well); object-fit: cover; }
.mark { flex: none; width: 14px; height: 14px; background: radial-gradient(circle, currentColor 3px, transparent 3.5px); }
.badge { display: flex; align-items: center; gap: 3px; padding: 2px 8px; border-radius: 8px; font-weight: 600; background: color-mix(in srgb, currentColor 10%, transparent); }
.chip { display: flex; align-items: center; gap: 6px; max-width: 100%; min-height: 36px; padding: 4px 10px; border-radius: 8px; background: var(--well); }
.tags { row-gap: 8px; }
.verdict { row-gap: 6px; }
.counts { min-height: 44px; margin: -6px 0 -10px; }
.facts { gap: 8px 16px; }
.cover { border-radius: 12px; background: var(--well); }
.banner { padding: 10px 12px; border-radius: 10px; background: var(--well); }
.shape { height: 16px; border-radius: 8px; background: var(--well); }
.tabs { flex: none; height: 44px; margin: 0 16px 12px; border-radius: 10px; }
.frame { height: auto; aspect-ratio: 3 / 2; }`;

export const FIRST_PAGE_STYLE = `
${FONT_RULES}
#first-page { ${colorVariables(PALETTES.light)} position: fixed; inset: 0; z-index: 1; background: var(--page);
  color: var(--ink); font: 1rem/1.4375rem Fraunces, Georgia, serif; overflow-wrap: break-word; }
@media (prefers-color-scheme: dark) { #first-page { ${colorVariables(PALETTES.dark)} } }
${RULES.replaceAll('\n', '\n#first-page ')}`;
