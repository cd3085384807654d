import { PALETTES, type Palette } from '@nature-guide/contract/palette';

interface Font {
  url: string;
  file: string;
  rule: string;
}

const fontRule = (family: string, weight: number, url: string): string =>
  `@font-face { font-family: '${family}'; font-weight: ${weight}; font-display: swap; src: url(${url}); }`;

function font(family: string, weight: number): Font {
  const name = family.toLowerCase().replaceAll(' ', '-');
  const fileName = `${name}-latin-${weight}-normal.woff2`;
  const url = `/site/${fileName}`;
  return {
    url,
    file: `@fontsource/${name}/files/${fileName}`,
    rule: fontRule(family, weight, url),
  };
}

const STRONG = font('Fraunces', 600);
export const FONTS = [font('Fraunces', 400), STRONG, font('IBM Plex Mono', 400)];

export const FONT_RULES = [
  ...FONTS.map(({ rule }) => rule),
  // The app names a face by its family alone.
  fontRule('FrauncesStrong', 400, STRONG.url),
].join('\n');

export const colorVariables = (colors: Palette): string =>
  Object.entries(colors)
    .map(([name, color]) => `--${name}: ${color};`)
    .join(' ');

export const STYLESHEET = `
${FONT_RULES}
:root { color-scheme: light dark; ${colorVariables(PALETTES.light)} }
@media (prefers-color-scheme: dark) { :root { ${colorVariables(PALETTES.dark)} } }

* { box-sizing: border-box; }
body { max-width: 40rem; margin: 0 auto; background: var(--page); color: var(--ink);
  font: 1rem/1.55 Fraunces, Georgia, serif; overflow-wrap: anywhere; }
header { position: relative; padding: 3rem 1rem 1rem; }
header > :not(svg) { position: relative; }
main, footer { padding: 0 1rem 2rem; }
.contours { position: absolute; top: 0; right: 0; width: min(25rem, 100%); height: 100%; fill: none;
  stroke: var(--line); mask-image: radial-gradient(ellipse 70% 100% at 65% 0, #000 45%, transparent); }
.contours path { vector-effect: non-scaling-stroke; }
.product { margin: 0; color: var(--faded); font: 0.875rem 'IBM Plex Mono', monospace; }
h1 { margin: 0.25rem 0 0; font-size: 1.875rem; font-weight: 600; line-height: 1.2; }
h2 { margin: 0 0 0.25rem; font-size: 1.125rem; font-weight: 600; }
strong { font-weight: 600; }
a { color: var(--fern); }
a:focus-visible { outline: 2px solid var(--river); outline-offset: 2px; }
.lead { margin: 0 0 1.5rem; color: var(--faded); font-size: 1.125rem; }

section, .choice { margin-bottom: 0.75rem; padding: 1rem; background: var(--paper);
  border: 1px solid var(--line); border-radius: 12px; }
section p, section ul { margin: 0; }
section ul { padding-left: 1.25rem; }
section li + li, section :is(p, ul) + :is(p, ul) { margin-top: 0.5rem; }

.button { display: block; margin-bottom: 0.75rem; padding: 0.75rem 1rem; border-radius: 10px;
  background: var(--fern); color: var(--onFill); font-weight: 600; text-align: center; text-decoration: none; }
.button.quiet { background: none; color: var(--faded); }
.button:active, .choice:active { transform: scale(0.97); }

nav { display: flex; flex-wrap: wrap; gap: 0.5rem; }
nav a { padding: 0.75rem; border-radius: 8px; background: var(--well); font-size: 0.875rem; text-decoration: none; }

.choices { margin: 0; padding: 0; list-style: none; }
.choice { display: flex; align-items: center; gap: 0.75rem; color: inherit; text-decoration: none; }
.choice:hover { border-color: var(--fern); }
.choice strong { display: block; font-size: 1.125rem; }
.choice small { display: block; color: var(--faded); font-size: 0.875rem; }
.choice .portrait { flex: none; width: 3.5rem; height: 3.5rem; border-radius: 50%; background: var(--well);
  color: var(--fern); font-size: 1.875rem; line-height: 3.5rem; text-align: center; }
`;
