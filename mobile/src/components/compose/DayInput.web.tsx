import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Button } from '@/components/ui';
import type { DayInputProps } from './DayInput';

const EARLIEST = '1900-01-01';

export function DayInput({ day, latest, onChoose }: DayInputProps): ReactElement {
  const [typed, setTyped] = useState(day);
  return (
    <View className="gap-1">
      <AppText kind="smallLabel" tone="faded">
        Another day
      </AppText>
      <View className="flex-row flex-wrap justify-end gap-2">
        <input
          type="date"
          aria-label="Another day"
          min={EARLIEST}
          max={latest}
          value={typed}
          onChange={({ target }) => setTyped(target.value)}
          className="min-h-12 max-w-full grow rounded-card border border-line bg-paper px-3 font-text text-16 text-ink [color-scheme:light_dark]"
        />
        <Button
          label="Done"
          disabled={typed < EARLIEST || typed > latest}
          onPress={() => onChoose(typed)}
        />
      </View>
      {typed > latest && (
        <AppText role="alert" kind="small" tone="berry">
          That day has not come yet. Pick today or earlier.
        </AppText>
      )}
    </View>
  );
}
