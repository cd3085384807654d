import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SpeciesScreen } from '@/components/species/SpeciesScreen';

export default function SightingsRoute(): ReactElement {
  const { speciesId } = useLocalSearchParams<{ speciesId: string }>();
  return <SpeciesScreen key={speciesId} speciesTagId={speciesId} />;
}
