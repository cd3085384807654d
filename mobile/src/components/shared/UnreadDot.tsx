import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui';

/** A count on the corner of an icon. The icon's own label speaks it. */
export function UnreadDot({
  count,
  className,
}: {
  count: number;
  className: string;
}): ReactElement | null {
  if (count === 0) return null;
  return (
    <View
      aria-hidden
      className={`pointer-events-none absolute min-h-5 min-w-5 items-center justify-center rounded-full bg-berry px-1 ${className}`}
    >
      <AppText kind="smallFigure" tone="onFill" maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}
