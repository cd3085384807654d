import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TINTS, type Tint } from './Badge';
import { Icon, type Glyph } from './Icon';

export function IconDisc({ glyph, tone = 'fern' }: { glyph: Glyph; tone?: Tint }): ReactElement {
  return (
    <View className={`size-16 items-center justify-center rounded-full ${TINTS[tone]}`}>
      <Icon glyph={glyph} tone={tone} size={28} />
    </View>
  );
}
