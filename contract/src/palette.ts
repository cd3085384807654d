// The values are JSON because Expo's loader for app.config.ts cannot import TypeScript.
import table from './palettes.json' with { type: 'json' };

export type Tone = keyof typeof table.light;
export type Palette = Record<Tone, string>;

/** The one colour table. It gives the app's class names and the server's stylesheet. */
export const PALETTES: Record<'light' | 'dark', Palette> = table;
