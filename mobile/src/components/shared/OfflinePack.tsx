import { useIsFetching } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useAppConfig } from '@/hooks/useAppConfig';
import { useOutings, useSpecies } from '@/hooks/useCatalog';
import { useConnectivity } from '@/store/connectivity';

function Pack(): null {
  useAppConfig();
  useOutings();
  useSpecies();
  return null;
}

/**
 * Keeps the settings and the catalog on the device, for the trail. It draws nothing, and waits
 * for the first posts so that on a weak signal they have the connection to themselves.
 */
export function OfflinePack(): ReactElement | null {
  const hasTried = useConnectivity(({ isOnline, stream }) => !isOnline || stream !== 'connecting');
  const awaitsFirstPosts =
    useIsFetching({ queryKey: ['feed'], predicate: ({ state }) => !state.data }) > 0;
  const [hasStarted, setHasStarted] = useState(false);
  if (!hasStarted && hasTried && !awaitsFirstPosts) setHasStarted(true);
  return hasStarted ? <Pack /> : null;
}
