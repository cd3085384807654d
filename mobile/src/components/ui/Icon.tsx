import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { usePalette } from '@/theme';
import type { TextTone } from './AppText';

export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  tone?: TextTone;
  size?: number;
  filled?: boolean;
}

export function Icon({ glyph: Shape, tone = 'faded', size = 20, filled }: IconProps): ReactElement {
  const palette = usePalette();
  const color = tone === 'white' ? '#FFFFFF' : palette[tone];
  return (
    <Shape
      aria-hidden
      color={color}
      fill={filled ? color : 'none'}
      size={size}
      style={{ flexShrink: 0 }}
    />
  );
}
