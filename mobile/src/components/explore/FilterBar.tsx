import type { OutingFilter } from '@nature-guide/contract';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { SearchField } from '@/components/shared/SearchField';
import { Chip, IconButton } from '@/components/ui';
import { toggledActivity, useFilteredSpeciesName, type FilterProps } from './filters';
import { ACTIVITY_LOOKS, DURATION_LABELS } from './labels';

interface ActiveFilter {
  label: string;
  removal: OutingFilter;
}

function useActiveFilters(filter: OutingFilter): ActiveFilter[] {
  const { duration, area, activity = [], speciesTagId } = filter;
  const speciesName = useFilteredSpeciesName(filter) ?? 'Species';
  const active: ActiveFilter[] = activity.map((one) => ({
    label: ACTIVITY_LOOKS[one].label,
    removal: toggledActivity(filter, one),
  }));
  if (duration) active.push({ label: DURATION_LABELS[duration], removal: { duration: undefined } });
  if (area) active.push({ label: area, removal: { area: undefined } });
  if (speciesTagId) active.push({ label: speciesName, removal: { speciesTagId: undefined } });
  return active;
}

/** The search, the way into the filter sheet, and a chip for each filter that is on. */
export function FilterBar({
  filter,
  onChange,
  onOpenSheet,
}: FilterProps & { onOpenSheet: () => void }): ReactElement {
  const active = useActiveFilters(filter);
  return (
    <View pointerEvents="box-none" className={active.length > 0 ? 'pb-1' : 'pb-3'}>
      <View className="flex-row items-center gap-2 px-4">
        <View className="flex-1">
          <SearchField
            label="Search outings"
            placeholder="Outing or species"
            value={filter.q ?? ''}
            onChangeText={(q) => onChange({ q })}
          />
        </View>
        <IconButton
          raised
          glyph={SlidersHorizontal}
          label="Filters"
          tone={active.length > 0 ? 'fern' : 'ink'}
          onPress={onOpenSheet}
        />
      </View>
      {active.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-2 px-4 pt-1"
        >
          {active.map(({ label, removal }) => (
            <Chip
              key={label}
              glyph={X}
              tone="fern"
              label={label}
              spokenLabel={`Remove filter: ${label}`}
              onPress={() => onChange(removal)}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}
