import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SightingsScreen } from '@/components/stream/SightingsScreen';

export default function SightingsRoute(): ReactElement {
  const { speciesId } = useLocalSearchParams<{ speciesId: string }>();
  return <SightingsScreen key={speciesId} speciesTagId={speciesId} />;
}
