import Calendar from 'lucide-react-native/icons/calendar';
import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, Sheet, ChipRow } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import type { PostContent } from '@/lib/outbox';
import { dayName, daysBefore, offeredDay, seenDay } from '@/lib/writing/seenDay';
import { DayInput } from './DayInput';

const LISTED_DAYS = 7;

interface SeenChipsProps {
  content: PostContent;
  onChoose: (day: string) => void;
}

const capitalized = (name: string): string => name.charAt(0).toUpperCase() + name.slice(1);

/** The day of the sighting, and the first photo's day where that is another. */
export function SeenChips({ content, onChoose }: SeenChipsProps): ReactElement | null {
  const today = useToday();
  const [isChoosing, setIsChoosing] = useState(false);
  if (!today) return null;
  const seen = seenDay(content, today);
  const offered = offeredDay(content, today);
  const lastWeek = Array.from({ length: LISTED_DAYS }, (_, count) => daysBefore(today, count));
  const choose = (day: string): void => {
    onChoose(day);
    setIsChoosing(false);
  };
  return (
    <>
      <Chip
        glyph={Calendar}
        label={`Seen ${dayName(seen, today)}`}
        onPress={() => setIsChoosing(true)}
      />
      {offered && (
        <Chip
          glyph={Camera}
          tone="faded"
          label={`Use ${dayName(offered, today)}?`}
          spokenLabel={`Use ${dayName(offered, today)}, when the photo was taken`}
          onPress={() => choose(offered)}
        />
      )}
      {isChoosing && (
        <Sheet title="When did you see it?" onClose={() => setIsChoosing(false)}>
          <View className="gap-3 px-4">
            <ChipRow>
              {lastWeek.map((day) => (
                <Chip
                  key={day}
                  label={capitalized(dayName(day, today))}
                  selected={day === seen}
                  onPress={() => choose(day)}
                />
              ))}
            </ChipRow>
            <DayInput day={seen} latest={today} onChoose={choose} />
          </View>
        </Sheet>
      )}
    </>
  );
}
