import { useState, type ComponentProps, type ReactElement, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { usePalette } from '@/theme';
import { Icon, type Glyph } from './Icon';
import { AppText } from './AppText';

interface FieldProps extends Omit<ComponentProps<typeof TextInput>, 'ref'> {
  /** Its name for screen readers. */
  label: string;
  ref?: Ref<TextInput>;
  glyph?: Glyph;
  problem?: string | null;
  /** Inside the box, after the text. */
  trailing?: ReactNode;
  /** Inside the box, below the text. */
  footer?: ReactNode;
}

export function Field({
  label,
  glyph,
  problem,
  trailing,
  footer,
  className = '',
  onFocus,
  onBlur,
  ...input
}: FieldProps): ReactElement {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const restingEdge = focused ? 'border-fern' : 'border-line';
  return (
    <View className="gap-1">
      <View className={`rounded-card border bg-paper ${problem ? 'border-berry' : restingEdge}`}>
        <View className="flex-row items-center gap-2 px-3">
          {glyph && <Icon glyph={glyph} />}
          <TextInput
            aria-label={label}
            placeholderTextColor={palette.faded}
            // Android paints a selection in this very colour, which would hide the text.
            selectionColor={Platform.OS === 'android' ? `${palette.fern}55` : palette.fern}
            cursorColor={palette.fern}
            selectionHandleColor={palette.fern}
            textAlignVertical={input.multiline ? 'top' : 'center'}
            className={`min-h-11 min-w-0 flex-1 py-2.5 font-text text-16 text-ink web:!outline-none ${className}`}
            onFocus={(event) => {
              setFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setFocused(false);
              onBlur?.(event);
            }}
            {...input}
          />
          {trailing}
        </View>
        {footer}
      </View>
      {problem ? (
        <AppText role="alert" kind="small" tone="berry">
          {problem}
        </AppText>
      ) : null}
    </View>
  );
}
