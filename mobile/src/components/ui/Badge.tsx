import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { AppText } from './AppText';

export const TINTS = {
  fern: 'bg-fern/10',
  amber: 'bg-amber/10',
  river: 'bg-river/10',
  berry: 'bg-berry/10',
  faded: 'bg-well',
};
export type Tint = keyof typeof TINTS;

interface BadgeProps {
  label: string;
  tone: Tint;
  glyph?: Glyph;
}

/** A status that is read, not pressed. */
export function Badge({ label, tone, glyph }: BadgeProps): ReactElement {
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-chip px-2 py-0.5 ${TINTS[tone]}`}
    >
      {glyph && <Icon glyph={glyph} tone={tone} size={13} />}
      <AppText kind="captionLabel" tone={tone} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
