import { PALETTES, type Palette } from '@nature-guide/contract/palette';
import nativewind from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { FONTS, inRem, LINE_HEIGHTS } from './src/theme/typography';

function asVariables(palette: Palette): Record<string, string> {
  const channels = (hex: string): string =>
    [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(' ');
  return Object.fromEntries(
    Object.entries(palette).map(([tone, hex]) => [`--${tone}`, channels(hex)]),
  );
}

const tones = Object.keys(PALETTES.light).map((tone) => [
  tone,
  `rgb(var(--${tone}) / <alpha-value>)`,
]);
// Space is in pixels and type in rem, so that larger text leaves the gutters as they are.
const steps = Array.from({ length: 193 }, (_, half) => [half / 2, `${half * 2}px`]);

export default {
  content: ['./app/**/*.tsx', './src/**/*.{ts,tsx}'],
  presets: [nativewind],
  theme: {
    colors: {
      ...Object.fromEntries(tones),
      // Tailwind's reset colours placeholders with this.
      gray: { 400: 'rgb(var(--faded))' },
      black: '#000',
      white: '#fff',
      transparent: 'transparent',
    },
    spacing: { ...Object.fromEntries(steps), px: '1px' },
    borderRadius: {
      none: '0',
      chip: '8px',
      button: '10px',
      card: '12px',
      sheet: '20px',
      full: '9999px',
    },
    // A browser has the second of each from the server's first page, while the first still loads.
    fontFamily: {
      text: [FONTS.text, 'Fraunces', 'Georgia', 'serif'],
      strong: [FONTS.strong, 'FrauncesStrong', 'Georgia', 'serif'],
      figure: [FONTS.figure, 'IBM Plex Mono', 'monospace'],
    },
    fontSize: Object.fromEntries(
      Object.entries(LINE_HEIGHTS).map(([size, line]) => [
        size,
        [inRem(Number(size)), inRem(line)],
      ]),
    ),
    extend: {
      maxWidth: { column: '560px' },
      keyframes: {
        arrive: { from: { opacity: '0', transform: 'translateY(-32px)' } },
        chosen: { '30%': { transform: 'scale(1.2)' } },
      },
      animation: { arrive: 'arrive 350ms ease-out', chosen: 'chosen 300ms ease-out' },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': asVariables(PALETTES.light),
        '@media (prefers-color-scheme: dark)': { ':root': asVariables(PALETTES.dark) },
      }),
    ),
  ],
} satisfies Config;
