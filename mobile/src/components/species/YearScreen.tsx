import { postPath, type FirstSighting } from '@nature-guide/contract';
import { router } from 'expo-router';
import Binoculars from 'lucide-react-native/icons/binoculars';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SignInNeeded } from '@/components/account/SignInNeeded';
import { ChipStrip } from '@/components/shared/ChipStrip';
import { QueryList } from '@/components/shared/QueryList';
import { SPECIES_GLYPHS } from '@/components/shared/speciesGlyphs';
import { AppText, Card, Chip, Icon, Row, Screen, type EmptyStateProps } from '@/components/ui';
import { useListedYears, useYearList } from '@/hooks/useYearList';
import { useSession } from '@/store/session';
import { GROUP_LABELS } from './labels';

const NO_SPECIES: EmptyStateProps = {
  glyph: Binoculars,
  title: 'Your list is waiting',
  message: 'Tag a species in a post, or ask a naturalist to name one, and it is counted here.',
  action: { label: 'Share a sighting', onPress: () => router.navigate('/compose') },
};

const MONTH_AND_DAY = { timeZone: 'UTC', month: 'short', day: 'numeric' } as const;

const withCount = (name: string, species: FirstSighting[] | undefined): string =>
  species ? `${name}: ${species.length} species` : name;

/** Heads My posts. */
export function YearListLink(): ReactElement {
  const [thisYear] = useListedYears();
  const title = withCount('My year', useYearList(thisYear).data?.species);
  return (
    <Card className="mx-4 mb-3">
      <Row glyph={Binoculars} tone="fern" title={title} onPress={() => router.navigate('/year')} />
    </Card>
  );
}

interface SightingRowProps {
  sighting: FirstSighting;
  all: FirstSighting[];
}

/** The first of each group carries the group's heading. */
function SightingRow({ sighting, all }: SightingRowProps): ReactElement {
  const { commonName, group, firstSeenOn, postId } = sighting;
  const ofGroup = all.filter((other) => other.group === group);
  const day = new Date(firstSeenOn).toLocaleDateString('en-US', MONTH_AND_DAY);
  return (
    <View className="-mb-1 gap-2">
      {ofGroup[0] === sighting && (
        <View className="flex-row items-center gap-2 pt-2">
          <Icon glyph={SPECIES_GLYPHS[group]} tone="fern" />
          <AppText role="heading" aria-level={2} kind="label" tone="fern" className="shrink">
            {GROUP_LABELS[group]} · {ofGroup.length}
          </AppText>
        </View>
      )}
      <Card>
        <Row
          role="link"
          title={commonName}
          aria-label={`${commonName}, first seen ${day}`}
          trailing={
            <AppText kind="figure" tone="faded">
              {day}
            </AppText>
          }
          onPress={() => router.push(postPath(postId))}
        />
      </Card>
    </View>
  );
}

export function YearScreen(): ReactElement {
  const isSignedIn = useSession(({ token }) => token !== null);
  const years = useListedYears();
  const [chosen, setChosen] = useState<number>();
  const year = years.find((each) => each === chosen) ?? years[0];
  const { data, error, refetch } = useYearList(year);
  const species = data?.species;
  if (!isSignedIn) {
    return (
      <Screen title="My year">
        <SignInNeeded subject="the species of your year" />
      </Screen>
    );
  }
  return (
    <Screen title={withCount(year === years[0] ? 'My year' : `My ${year}`, species)}>
      {years.length > 1 && (
        <ChipStrip label="Years">
          {years.map((each) => (
            <Chip
              key={each}
              label={String(each)}
              selected={each === year}
              onPress={() => setChosen(each)}
            />
          ))}
        </ChipStrip>
      )}
      <QueryList
        key={year}
        subject="your list"
        query={{ data: species, error, refetch }}
        keyOf={({ id }) => id}
        renderItem={(sighting) => <SightingRow sighting={sighting} all={species ?? []} />}
        empty={NO_SPECIES}
      />
    </Screen>
  );
}
