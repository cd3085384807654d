import { useIsFetching } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { prefetchGestures } from '@/components/ui';
import { useAppConfig } from '@/hooks/useAppConfig';
import { useOutings, useSpecies } from '@/hooks/useCatalog';
import { useModerationUpdates } from '@/hooks/useModerationUpdates';
import { useHasUnsentWriting } from '@/hooks/useOutbox';
import { useListedYears } from '@/hooks/useYearList';
import { queryKeys } from '@/lib/api/queryKeys';
import { askToKeepStorage, storeAppFiles } from '@/lib/offline/browser';
import { photoPicker } from '@/lib/photos/picker';
import { useConnectivity } from '@/store/connectivity';
import { useSession } from '@/store/session';
import { afterDrawing } from '@/utils/frames';
import { Avatar } from './Avatar';

function Prefetch(): ReactElement | null {
  const profile = useSession((session) => session.profile);
  useAppConfig();
  useOutings();
  useSpecies();
  useListedYears();
  useModerationUpdates();
  useEffect(() => photoPicker.prefetch(), []);
  // Again at each reconnection, should the signal have gone halfway.
  const isLive = useConnectivity(({ stream }) => stream === 'live');
  useEffect(() => {
    prefetchGestures();
    storeAppFiles();
  }, [isLive]);
  const hasUnsentWriting = useHasUnsentWriting();
  useEffect(() => {
    if (hasUnsentWriting) askToKeepStorage();
  }, [hasUnsentWriting]);
  // A queued post shows its author's avatar, which has to be fetched while there is a signal.
  return (
    profile && (
      <View aria-hidden className="pointer-events-none absolute opacity-0">
        <Avatar person={profile} size={1} />
      </View>
    )
  );
}

/**
 * Keeps the app, its settings and the catalog on the device, for the trail. It shows nothing, and
 * waits for the first posts so that on a weak signal they have the connection to themselves.
 */
export function OfflinePrefetch(): ReactElement | null {
  const hasTried = useConnectivity(({ isOnline, stream }) => !isOnline || stream !== 'connecting');
  const awaitsFirstPosts =
    useIsFetching({ queryKey: queryKeys.allFeeds, predicate: ({ state }) => !state.data }) > 0;
  const [hasStarted, setHasStarted] = useState(false);
  useEffect(() => {
    if (hasTried && !awaitsFirstPosts) void afterDrawing().then(() => setHasStarted(true));
  }, [hasTried, awaitsFirstPosts]);
  return hasStarted ? <Prefetch /> : null;
}
