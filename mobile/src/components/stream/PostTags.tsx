import { outingPath, type Post } from '@nature-guide/contract';
import { router } from 'expo-router';
import Leaf from 'lucide-react-native/icons/leaf';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui';

export function PostTags({
  outing,
  species,
}: Partial<Pick<Post, 'outing' | 'species'>>): ReactElement | null {
  if (!outing && !species) return null;
  const outingLabel =
    outing?.status === 'retired' ? `No longer offered: ${outing.title}` : outing?.title;
  return (
    <View className="-my-2 flex-row flex-wrap gap-x-2">
      {outing && outingLabel && (
        <Chip
          glyph={MapPin}
          tone="river"
          label={outingLabel}
          spokenLabel={`Outing: ${outingLabel}`}
          onPress={() => router.navigate(outingPath(outing.id))}
        />
      )}
      {species && (
        <Chip
          glyph={Leaf}
          tone="fern"
          label={species.commonName}
          spokenLabel={`Species: ${species.commonName}`}
          onPress={() => router.navigate(`/sightings/${species.id}`)}
        />
      )}
    </View>
  );
}
