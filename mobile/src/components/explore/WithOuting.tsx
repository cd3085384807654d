import type { Outing } from '@nature-guide/contract';
import { router } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState, SkeletonShape, Skeleton, LoadFailure, Screen } from '@/components/ui';
import { useOuting } from '@/hooks/useCatalog';
import { useTakeOver } from '@/hooks/useTakeOver';
import { hasStatus } from '@/lib/api/client';

export function NotInCatalog({ subject }: { subject: string }): ReactElement {
  return (
    <EmptyState
      glyph={MapPinOff}
      tone="faded"
      title={`This ${subject} is not in the guide`}
      message="The link may be old, or cut short."
      action={{ label: 'Explore outings', onPress: () => router.dismissTo('/explore') }}
    />
  );
}

function OutingPageSkeleton(): ReactElement {
  return (
    <View className="px-4">
      <Skeleton label="Loading the outing">
        <SkeletonShape className="h-11 rounded-button" />
        <SkeletonShape className="aspect-[16/9] rounded-card" />
        <SkeletonShape className="h-7 w-3/5 rounded-chip" />
        <SkeletonShape className="h-4 w-2/5 rounded-chip" />
        <SkeletonShape className="h-24 rounded-chip" />
      </Skeleton>
    </View>
  );
}

/** Stands in for an outing's screen while the outing is loading, or cannot be had. */
export function WithOuting({
  id,
  children,
}: {
  id: string;
  children: (outing: Outing) => ReactElement;
}): ReactElement {
  const { outing, error, refetch } = useOuting(id);
  useTakeOver(outing !== undefined, error);
  if (outing) return children(outing);
  const isUnknown = hasStatus(error, 404) || hasStatus(error, 400);
  return (
    <Screen title="Outing">
      {!error && <OutingPageSkeleton />}
      {isUnknown && <NotInCatalog subject="outing" />}
      {Boolean(error) && !isUnknown && (
        <LoadFailure subject="this outing" error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}
