import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SHADOWS } from '@/theme';
import { Touchable } from './Touchable';
import { AppText, Pinned } from './AppText';

// What is raised is lighter than its track, and in the dark `well` is lighter than `paper`.
const RAISED = 'border-paper bg-paper dark:border-line dark:bg-well';

interface SegmentsProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string>({
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactElement {
  return (
    <View role="tablist" className="flex-row flex-wrap rounded-button bg-well px-1 dark:bg-paper">
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            className="min-h-11 min-w-[30%] grow py-1"
          >
            <View
              className={`grow items-center justify-center rounded-chip border px-2 py-1 ${chosen ? RAISED : 'border-transparent bg-transparent'}`}
              style={chosen && SHADOWS.resting}
            >
              <Pinned>
                <AppText kind="smallLabel" tone={chosen ? 'fern' : 'faded'}>
                  {option.label}
                </AppText>
              </Pinned>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
