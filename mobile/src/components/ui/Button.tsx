import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { usePalette } from '@/theme';
import { Icon, type Glyph } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { AppText } from './AppText';

const FILLS = { fern: 'bg-fern', berry: 'bg-berry', river: 'bg-river', faded: 'bg-faded' };
const OUTLINES = {
  fern: 'border border-fern',
  berry: 'border border-berry',
  river: 'border border-river',
  faded: 'border border-line',
};

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  glyph?: Glyph;
  /** `text` is for the way out beside a button, such as "Maybe later". */
  weight?: 'filled' | 'outline' | 'text';
  tone?: keyof typeof FILLS;
  busy?: boolean;
}

export function Button({
  label,
  glyph,
  weight = 'filled',
  tone = 'fern',
  busy = false,
  disabled,
  className = '',
  ...tap
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const ink = weight === 'filled' ? 'onFill' : tone;
  const surface = { filled: FILLS[tone], outline: OUTLINES[tone], text: '' }[weight];
  return (
    <Touchable
      purpose={label}
      {...tap}
      disabled={disabled || busy}
      aria-busy={busy}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-button px-4 py-2 ${surface} ${disabled ? 'opacity-50' : ''} ${className}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        glyph && <Icon glyph={glyph} tone={ink} />
      )}
      <AppText kind="label" tone={ink} className="shrink text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
