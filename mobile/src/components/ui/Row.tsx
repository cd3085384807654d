import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { AppText, type TextTone } from './AppText';

interface RowProps extends Omit<TouchableProps, 'children'> {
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
    <Touchable {...tap} className={`min-h-14 flex-row items-center gap-3 px-3 py-2 ${className}`}>
      {glyph && <Icon glyph={glyph} tone={tone} size={22} />}
      <View className="flex-1">
        <AppText kind="label" tone={tone === 'berry' ? 'berry' : 'ink'}>
          {title}
        </AppText>
        {detail ? (
          <AppText kind="small" tone="faded">
            {detail}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </Touchable>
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
