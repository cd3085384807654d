import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ComposeScreen } from '@/components/compose/ComposeScreen';

export default function ComposeRoute(): ReactElement {
  const { outingId, edit } = useLocalSearchParams<{ outingId?: string; edit?: string }>();
  return <ComposeScreen outingId={outingId} editKey={edit} />;
}
