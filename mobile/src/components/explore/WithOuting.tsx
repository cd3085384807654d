import type { Outing } from '@nature-guide/contract';
import { router } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { Blank, LoadFailure, Screen } from '@/components/ui';
import { useOuting } from '@/hooks/useCatalog';
import { hasStatus } from '@/lib/api/client';
import { OutingBones } from './OutingCard';

export function NotInCatalog({ subject }: { subject: string }): ReactElement {
  return (
    <Blank
      glyph={MapPinOff}
      tone="faded"
      title={`This ${subject} is not in the guide`}
      message="The link may be old, or cut short."
      action={{ label: 'Explore outings', onPress: () => router.dismissTo('/explore') }}
    />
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
  if (outing) return children(outing);
  const isUnknown = hasStatus(error, 404) || hasStatus(error, 400);
  return (
    <Screen title="Outing">
      {!error && <OutingBones label="Loading the outing" />}
      {isUnknown && <NotInCatalog subject="outing" />}
      {Boolean(error) && !isUnknown && (
        <LoadFailure subject="this outing" error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}
