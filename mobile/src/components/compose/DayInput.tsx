import DateTimePicker from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/ui';
import { usePalette } from '@/theme';

export interface DayInputProps {
  day: string;
  latest: string;
  onChoose: (day: string) => void;
}

/** The system's calendar: a dialog on Android, and part of the page on iOS. */
export function DayInput({ day, latest, onChoose }: DayInputProps): ReactElement {
  const { fern } = usePalette();
  const [marked, setMarked] = useState<string | null>(null);
  if (!marked)
    return <Button weight="outline" label="Another day" onPress={() => setMarked(day)} />;
  // iOS also reports each turn of its month and year wheels, so it needs a button to finish.
  const isInline = Platform.OS === 'ios';
  const take = isInline ? setMarked : onChoose;
  return (
    <>
      <DateTimePicker
        value={parseISO(marked)}
        maximumDate={parseISO(`${latest}T23:59`)}
        display={isInline ? 'inline' : 'default'}
        accentColor={fern}
        onValueChange={(_, date) => take(formatISO(date, { representation: 'date' }))}
        onDismiss={() => setMarked(null)}
      />
      {isInline && <Button label="Done" onPress={() => onChoose(marked)} />}
    </>
  );
}
