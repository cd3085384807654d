import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { Icon, Touchable, AppText } from '@/components/ui';
import { SHADOWS } from '@/theme';
import { counted } from '@/utils/wording';

export function NewPostsPill({
  count,
  onPress,
}: {
  count: number;
  onPress: () => void;
}): ReactElement {
  const label = count > 0 ? counted(count, 'new post') : null;
  useEffect(() => {
    // iOS has no live regions.
    if (label && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(label);
  }, [label]);
  return (
    <View aria-live="polite" className="absolute top-2 z-10 self-center">
      {label && (
        <Touchable onPress={onPress} className="rounded-full">
          <View
            style={SHADOWS.floating}
            className="min-h-11 flex-row items-center gap-2 rounded-full bg-fern px-4"
          >
            <Icon glyph={ArrowUp} tone="onFill" size={18} />
            <AppText kind="smallLabel" tone="onFill">
              {label}
            </AppText>
          </View>
        </Touchable>
      )}
    </View>
  );
}
