import Leaf from 'lucide-react-native/icons/leaf';
import type { ReactElement } from 'react';
import { Screen, AppText } from '@/components/ui';
import { useSpecies } from '@/hooks/useCatalog';
import { PostFeed } from './PostFeed';

/** Who saw a species lately, and on which outing. */
export function SightingsScreen({ speciesTagId }: { speciesTagId: string }): ReactElement {
  const species = useSpecies().data?.find(({ id }) => id === speciesTagId);
  return (
    <Screen title={species?.commonName ?? 'Sightings'}>
      <PostFeed
        scope={{ filter: 'all', speciesTagId }}
        header={
          <AppText kind="small" tone="faded" className="px-4 pb-3">
            {species ? `${species.scientificName} · ` : ''}Latest sightings
          </AppText>
        }
        empty={{
          glyph: Leaf,
          title: 'No sightings yet',
          message: 'Tag this species in a post when you see one.',
        }}
      />
    </Screen>
  );
}
