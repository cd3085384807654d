import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Words, type TextTone } from './Words';

interface RowProps extends Omit<TapProps, 'children'> {
  title: string;
  detail?: string;
  glyph?: Glyph;
  /** Colours the icon, and with `berry` the title too. */
  tone?: TextTone;
  /** A chevron unless given. */
  trailing?: ReactNode;
}

export function Row({
  title,
  detail,
  glyph,
  tone = 'faded',
  trailing = <Icon glyph={ChevronRight} />,
  className = '',
  ...tap
}: RowProps): ReactElement {
  return (
    <Tap {...tap} className={`min-h-14 flex-row items-center gap-3 px-3 py-2 ${className}`}>
      {glyph && <Icon glyph={glyph} tone={tone} size={22} />}
      <View className="flex-1">
        <Words kind="label" tone={tone === 'berry' ? 'berry' : 'ink'}>
          {title}
        </Words>
        {detail ? (
          <Words kind="small" tone="faded">
            {detail}
          </Words>
        ) : null}
      </View>
      {trailing}
    </Tap>
  );
}

interface SwitchRowProps extends Omit<RowProps, 'onPress' | 'trailing'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so that it is one large target with one name. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  return (
    <Row
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View
          className={`h-7 w-12 justify-center rounded-full border px-0.5 ${value ? 'items-end border-fern bg-fern' : 'items-start border-faded bg-well'}`}
        >
          <View className={`size-5.5 rounded-full ${value ? 'bg-paper' : 'bg-faded'}`} />
        </View>
      }
      {...row}
    />
  );
}
