import { useRef, type ReactElement, type RefObject } from 'react';
import { Platform, ScrollView, TextInput, type ScrollViewProps, type View } from 'react-native';

/** Room below a field's text for its counter or its error. */
const BELOW_FIELD = 40;

/**
 * Scrolls a form. When the keyboard shortens it or a field grows, Android and browsers keep the
 * focused field in view by themselves. iOS does not, so there it is done here.
 */
export function FormScroll(props: ScrollViewProps): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const visible = useRef({ top: 0, height: 0 });

  function showFocusedField(): void {
    if (Platform.OS !== 'ios' || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_left, top, _width, height) => {
        const y = top + height + BELOW_FIELD - visible.current.height;
        if (y > visible.current.top) scroll.current?.scrollTo({ y });
      },
    );
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      ref={scroll}
      innerViewRef={content as RefObject<View>}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        visible.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        visible.current.height = nativeEvent.layout.height;
        showFocusedField();
      }}
      onContentSizeChange={showFocusedField}
    />
  );
}
