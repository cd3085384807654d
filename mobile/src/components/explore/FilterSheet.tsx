import { ACTIVITIES, DURATION_BUCKETS } from '@nature-guide/contract';
import Leaf from 'lucide-react-native/icons/leaf';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Card, Chip, Row, Sheet } from '@/components/ui';
import { useAppConfig } from '@/hooks/useAppConfig';
import { counted } from '@/utils/wording';
import { toggledActivity, useFilteredSpeciesName, type FilterProps } from './filters';
import { ACTIVITY_LOOKS, DURATION_LABELS } from './labels';
import { ChipSection, Section } from './Section';
import { SpeciesFilter } from './SpeciesFilter';

interface FilterSheetProps extends FilterProps {
  matchCount: number;
  onClear: () => void;
  onClose: () => void;
}

/** Each choice takes effect at once. */
export function FilterSheet({
  filter,
  onChange,
  matchCount,
  onClear,
  onClose,
}: FilterSheetProps): ReactElement {
  const districts = useAppConfig()?.region.districts ?? [];
  const speciesName = useFilteredSpeciesName(filter);
  const [isChoosingSpecies, setIsChoosingSpecies] = useState(false);
  if (isChoosingSpecies) {
    return (
      <SpeciesFilter
        filter={filter}
        onChange={onChange}
        onClose={() => setIsChoosingSpecies(false)}
      />
    );
  }
  return (
    <Sheet title="Filter outings" onClose={onClose}>
      <View className="gap-4 px-4">
        <ChipSection title="Time available">
          {DURATION_BUCKETS.map((bucket) => (
            <Chip
              key={bucket}
              label={DURATION_LABELS[bucket]}
              selected={filter.duration === bucket}
              onPress={() =>
                onChange({ duration: filter.duration === bucket ? undefined : bucket })
              }
            />
          ))}
        </ChipSection>
        <ChipSection title="Part of town">
          {districts.map(({ name }) => (
            <Chip
              key={name}
              label={name}
              selected={filter.area === name}
              onPress={() => onChange({ area: filter.area === name ? undefined : name })}
            />
          ))}
        </ChipSection>
        <ChipSection title="Activity">
          {ACTIVITIES.map((activity) => (
            <Chip
              key={activity}
              {...ACTIVITY_LOOKS[activity]}
              selected={filter.activity?.includes(activity) ?? false}
              onPress={() => onChange(toggledActivity(filter, activity))}
            />
          ))}
        </ChipSection>
        <Section title="Species">
          <Card>
            <Row
              glyph={Leaf}
              tone="fern"
              title={speciesName ?? 'Any species'}
              onPress={() => setIsChoosingSpecies(true)}
            />
          </Card>
        </Section>
        <View className="flex-row gap-2">
          <Button weight="outline" tone="faded" label="Reset" onPress={onClear} />
          <Button
            className="flex-1"
            label={matchCount > 0 ? `Show ${counted(matchCount, 'outing')}` : 'Done'}
            onPress={onClose}
          />
        </View>
      </View>
    </Sheet>
  );
}
