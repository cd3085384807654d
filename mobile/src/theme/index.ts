import { PALETTES, type Palette } from '@nature-guide/contract/palette';
import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

export { PALETTES, type Palette, type Tone } from '@nature-guide/contract/palette';
export { FONTS } from './typography';

function watchTheme(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

// On the web, useColorScheme subscribes anew at each render, and so can miss a change.
export function usePalette(): Palette {
  const scheme = useSyncExternalStore(watchTheme, Appearance.getColorScheme);
  return PALETTES[scheme === 'dark' ? 'dark' : 'light'];
}

export const SHADOWS = {
  resting: { boxShadow: '0 1px 2px rgba(30, 20, 5, 0.12)' },
  floating: { boxShadow: '0 4px 14px rgba(20, 14, 4, 0.32)' },
} as const;

export const SPRING = { damping: 16, stiffness: 320, mass: 0.7 } as const;
