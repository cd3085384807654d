import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ComposeScreen } from '@/components/compose/ComposeScreen';

type Params = Partial<Record<'outingId' | 'speciesTagId' | 'edit' | 'postId', string>>;

export default function ComposeRoute(): ReactElement {
  const { outingId, speciesTagId, edit, postId } = useLocalSearchParams<Params>();
  return <ComposeScreen {...{ outingId, speciesTagId, postId }} editKey={edit} />;
}
