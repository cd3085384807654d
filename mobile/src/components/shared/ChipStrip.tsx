import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

/** One line of chips, which scrolls sideways. */
export function ChipStrip({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View role="group" aria-label={label}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4 pb-2"
      >
        {children}
      </ScrollView>
    </View>
  );
}
