import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { WithOuting } from '@/components/explore/WithOuting';
import { WaypointScreen } from '@/components/explore/WaypointScreen';

export default function WaypointRoute(): ReactElement {
  const { id, waypointId } = useLocalSearchParams<{ id: string; waypointId: string }>();
  return (
    <WithOuting id={id}>
      {(outing) => <WaypointScreen outing={outing} waypointId={waypointId} />}
    </WithOuting>
  );
}
