import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '@/theme';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { useKeyboardHeight } from './phoneViews';
import { Scrim } from './Scrim';
import { useGestures } from './useGestures';
import { AppText } from './AppText';

const COLUMN_WIDTH = 560;
const TALL = ['100%'];

interface SheetProps {
  title: string;
  onClose: () => void;
  /**
   * A tall sheet fills the screen down to the keyboard, and its children scroll by themselves.
   * Others fit their content.
   */
  tall?: boolean;
  children: ReactNode;
}

/** It is open for as long as it is rendered. */
export function Sheet({ title, onClose, tall = false, children }: SheetProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const keyboardHeight = useKeyboardHeight();
  // A sheet that opened plain stays so, or what was typed into it would be lost.
  const [gestures] = useState(useGestures());
  const covered = Math.max(insets.bottom, tall ? keyboardHeight : 0);
  const topInset = insets.top + 48;
  const marginHorizontal = Math.max(0, (width - COLUMN_WIDTH) / 2);
  const content = (
    <View className={tall ? 'flex-1' : ''} style={{ paddingBottom: covered + 12 }}>
      <View className="flex-row items-center pb-1 pl-4 pr-1">
        <AppText role="heading" aria-level={2} kind="heading" className="flex-1">
          {title}
        </AppText>
        <IconButton glyph={X} label="Close" onPress={onClose} />
      </View>
      {children}
    </View>
  );
  return (
    <Overlay label={title} onClose={onClose}>
      <Scrim onPress={onClose} />
      {gestures ? (
        <gestures.BottomSheet
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          enablePanDownToClose
          enableOverDrag={false}
          overDragResistanceFactor={0}
          enableDynamicSizing={!tall}
          enableContentPanningGesture={!tall}
          snapPoints={tall ? TALL : undefined}
          topInset={topInset}
          onClose={onClose}
          containerStyle={{ marginHorizontal }}
          // The library's own handle and background announce themselves as sliders.
          handleComponent={Handle}
          backgroundComponent={null}
          style={{
            backgroundColor: palette.paper,
            borderTopLeftRadius: 20,
            borderTopRightRadius: 20,
          }}
        >
          {tall ? (
            content
          ) : (
            <gestures.BottomSheetScrollView>{content}</gestures.BottomSheetScrollView>
          )}
        </gestures.BottomSheet>
      ) : (
        <View
          pointerEvents="box-none"
          className="flex-1 justify-end"
          style={{ marginTop: topInset, marginHorizontal }}
        >
          <View className={`rounded-t-sheet bg-paper pt-5 ${tall ? 'flex-1' : 'shrink'}`}>
            {tall ? content : <ScrollView>{content}</ScrollView>}
          </View>
        </View>
      )}
    </Overlay>
  );
}

function Handle(): ReactElement {
  return (
    <View className="items-center py-2">
      <View className="h-1 w-10 rounded-full bg-line" />
    </View>
  );
}
