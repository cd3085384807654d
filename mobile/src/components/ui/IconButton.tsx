import type { ReactElement } from 'react';
import { Icon, type Glyph } from './Icon';
import { Tap, type TapProps } from './Tap';
import type { TextTone } from './Words';

interface IconButtonProps extends Omit<TapProps, 'children'> {
  glyph: Glyph;
  label: string;
  tone?: TextTone;
  /** Draws a disc of paper behind the icon. */
  raised?: boolean;
}

export function IconButton({
  glyph,
  label,
  tone,
  raised,
  className = '',
  ...tap
}: IconButtonProps): ReactElement {
  return (
    <Tap
      {...tap}
      aria-label={label}
      className={`size-11 items-center justify-center rounded-full ${raised ? 'border border-line bg-paper' : ''} ${className}`}
    >
      <Icon glyph={glyph} tone={tone ?? (raised ? 'ink' : 'faded')} size={22} />
    </Tap>
  );
}
