import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Touchable } from './Touchable';
import { AppText, Pinned, type TextTone } from './AppText';

interface BannerProps {
  glyph: Glyph;
  message: string;
  tone?: TextTone;
  action?: { label: string; onPress: () => void };
}

export function Banner({ glyph, message, tone = 'amber', action }: BannerProps): ReactElement {
  return (
    <View
      role="status"
      className="min-h-10 flex-row items-center gap-2 rounded-button bg-well px-3"
    >
      <Icon glyph={glyph} tone={tone} size={18} />
      <AppText kind="small" tone={tone} className="flex-1 py-2">
        {message}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} className="min-h-11 min-w-11 items-end justify-center">
          <Pinned>
            <AppText kind="smallLabel" tone="fern">
              {action.label}
            </AppText>
          </Pinned>
        </Touchable>
      )}
    </View>
  );
}
