import { PALETTES, type Palette } from '@nature-guide/contract/palette';
import { useColorScheme } from 'react-native';

export { PALETTES, type Palette, type Tone } from '@nature-guide/contract/palette';
export { FONTS } from './typography';

export function usePalette(): Palette {
  return PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
}

export const SHADOWS = {
  resting: { boxShadow: '0 1px 2px rgba(30, 20, 5, 0.12)' },
  floating: { boxShadow: '0 4px 14px rgba(20, 14, 4, 0.32)' },
} as const;

export const SPRING = { damping: 16, stiffness: 320, mass: 0.7 } as const;
