import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { WithOuting } from '@/components/explore/WithOuting';
import { OutingScreen } from '@/components/explore/OutingScreen';

export default function OutingRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WithOuting id={id}>{(outing) => <OutingScreen outing={outing} />}</WithOuting>;
}
