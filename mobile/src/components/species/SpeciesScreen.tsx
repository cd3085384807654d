import { filterOutings, outingPath, type SpeciesTag } from '@nature-guide/contract';
import { router } from 'expo-router';
import Binoculars from 'lucide-react-native/icons/binoculars';
import Camera from 'lucide-react-native/icons/camera';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SPECIES_GLYPHS } from '@/components/shared/speciesGlyphs';
import { PostFeed } from '@/components/stream/PostFeed';
import {
  AppText,
  Banner,
  Chip,
  EmptyState,
  IconButton,
  IconDisc,
  Screen,
  ChipRow,
} from '@/components/ui';
import { useOutings, useSpecies } from '@/hooks/useCatalog';
import { useLastSeen } from '@/hooks/useLastSeen';
import { useToday } from '@/hooks/useToday';
import { dayName } from '@/lib/writing/seenDay';
import { withAccount } from '@/runtime/signInGate';
import { GROUP_LABELS } from './labels';

const OUTINGS_SHOWN = 3;

function Heading({ children }: { children: string }): ReactElement {
  return (
    <AppText role="heading" aria-level={2} kind="label">
      {children}
    </AppText>
  );
}

function WhereToLook({ speciesTagId }: { speciesTagId: string }): ReactElement | null {
  const outings = filterOutings(useOutings().data ?? [], { speciesTagId });
  const [wantsAll, setWantsAll] = useState(false);
  if (outings.length === 0) return null;
  const isFolded = !wantsAll && outings.length > OUTINGS_SHOWN + 1;
  return (
    <View role="group" aria-label="Where to look" className="gap-2">
      <Heading>Where to look</Heading>
      <ChipRow>
        {outings.slice(0, isFolded ? OUTINGS_SHOWN : undefined).map(({ id, title }) => (
          <Chip
            key={id}
            glyph={MapPin}
            tone="river"
            label={title}
            onPress={() => router.push(outingPath(id))}
          />
        ))}
        {isFolded && (
          <Chip
            label={`${outings.length - OUTINGS_SHOWN} more outings`}
            onPress={() => setWantsAll(true)}
          />
        )}
      </ChipRow>
    </View>
  );
}

function SpeciesHeader({ species }: { species: SpeciesTag }): ReactElement {
  const { id, scientificName, group, sensitive } = species;
  const lastSeen = useLastSeen(id);
  const today = useToday();
  const day = lastSeen && today && dayName(lastSeen, today);
  return (
    <View className="gap-4 px-4 pb-3 pt-1">
      <View className="flex-row items-center gap-3">
        <IconDisc glyph={SPECIES_GLYPHS[group]} />
        <View className="flex-1 gap-1">
          <AppText kind="lead">{scientificName}</AppText>
          <AppText kind="smallFigure" tone="faded">
            {GROUP_LABELS[group]}
            {day ? ` · Last seen ${day}` : ''}
          </AppText>
        </View>
      </View>
      {sensitive ? (
        <Banner
          glyph={Lock}
          tone="faded"
          message="Crowds can harm this species, so we keep its places private."
        />
      ) : (
        <WhereToLook speciesTagId={id} />
      )}
      <Heading>Latest sightings</Heading>
    </View>
  );
}

export function SpeciesScreen({ speciesTagId }: { speciesTagId: string }): ReactElement {
  const { data: catalog, isSuccess, isFetching } = useSpecies();
  const species = catalog?.find(({ id }) => id === speciesTagId);
  if (!species && isSuccess && !isFetching) {
    return (
      <Screen title="Species">
        <EmptyState
          glyph={Binoculars}
          tone="faded"
          title="This species is not on our list"
          message="Try searching the stream for its name."
          action={{ label: 'Go to the stream', onPress: () => router.dismissTo('/') }}
        />
      </Screen>
    );
  }
  const post = (): void =>
    withAccount('post', () => router.push({ pathname: '/compose', params: { speciesTagId } }));
  return (
    <Screen
      title={species?.commonName ?? 'Species'}
      actions={
        <IconButton glyph={Camera} tone="fern" label="Post about this species" onPress={post} />
      }
    >
      <PostFeed
        scope={{ filter: 'all', speciesTagId }}
        header={species && <SpeciesHeader species={species} />}
        empty={{
          glyph: Binoculars,
          title: 'No sightings yet',
          message: 'Seen one? Yours can be the first.',
          action: { label: 'Post a sighting', onPress: post },
        }}
      />
    </Screen>
  );
}
