import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Touchable } from './Touchable';
import { AppText, type TextTone } from './AppText';

interface ChipProps {
  label: string;
  glyph?: Glyph;
  tone?: TextTone;
  /** Makes the chip a toggle. */
  selected?: boolean;
  onPress?: () => void;
  spokenLabel?: string;
}

/** One that can be pressed has clear space above and below it, to make a target of 44. */
export function Chip({
  label,
  glyph,
  tone = 'ink',
  selected,
  onPress,
  spokenLabel,
}: ChipProps): ReactElement {
  const ink = selected ? 'onFill' : tone;
  const face = (
    <View
      className={`min-h-9 max-w-full flex-row items-center gap-1.5 rounded-chip px-2.5 py-1 ${selected ? 'bg-fern' : 'bg-well'}`}
    >
      {glyph && <Icon glyph={glyph} tone={ink} size={14} />}
      <AppText kind="small" tone={ink} numberOfLines={1} className="shrink">
        {label}
      </AppText>
    </View>
  );
  if (!onPress) return face;
  return (
    <Touchable
      onPress={onPress}
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={spokenLabel}
      className="min-h-11 min-w-11 max-w-full justify-center py-1"
    >
      {face}
    </Touchable>
  );
}

/** Chips that can be pressed. They wrap, with the same gap between lines as within one. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return <View className="-my-1 flex-row flex-wrap items-center gap-x-2">{children}</View>;
}
