import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tint } from './Badge';
import type { Glyph } from './Icon';
import { IconDisc } from './IconDisc';
import { AppText } from './AppText';

export interface HeadlineProps {
  glyph?: Glyph;
  tone?: Tint;
  title: string;
  message?: string;
}

/** The centred icon, title and message that open a dialog or an empty state. */
export function Headline({ glyph, tone, title, message }: HeadlineProps): ReactElement {
  return (
    <View className="items-center gap-2 self-stretch">
      {glyph && <IconDisc glyph={glyph} tone={tone} />}
      <AppText
        role="heading"
        aria-level={2}
        kind="heading"
        className="mt-2 text-center web:text-balance"
      >
        {title}
      </AppText>
      {message ? (
        <AppText tone="faded" className="text-center web:text-balance">
          {message}
        </AppText>
      ) : null}
    </View>
  );
}
