import type { ReactElement } from 'react';
import { Icon, type Glyph } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import type { TextTone } from './AppText';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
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
    <Touchable
      {...tap}
      aria-label={label}
      className={`size-11 items-center justify-center rounded-full ${raised ? 'border border-line bg-paper' : ''} ${className}`}
    >
      <Icon glyph={glyph} tone={tone ?? (raised ? 'ink' : 'faded')} size={22} />
    </Touchable>
  );
}
