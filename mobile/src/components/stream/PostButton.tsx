import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Touchable, AppText } from '@/components/ui';
import { SHADOWS } from '@/theme';

export function PostButton({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Touchable onPress={onPress} className="absolute bottom-4 right-4 z-10 rounded-full">
      <View
        style={SHADOWS.floating}
        className="min-h-13 flex-row items-center gap-2 rounded-full bg-fern px-5"
      >
        <Icon glyph={Camera} tone="onFill" size={22} />
        <AppText kind="label" tone="onFill" maxFontSizeMultiplier={1.5}>
          Post
        </AppText>
      </View>
    </Touchable>
  );
}
