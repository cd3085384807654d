import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { WithOuting } from '@/components/explore/WithOuting';
import { GuideScreen } from '@/components/guide/GuideScreen';

export default function GuideRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WithOuting id={id}>{(outing) => <GuideScreen outing={outing} />}</WithOuting>;
}
