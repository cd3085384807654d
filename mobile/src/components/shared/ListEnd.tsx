import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton, Button, RowSkeleton, AppText } from '@/components/ui';
import { messageOf } from '@/lib/api/client';

interface ListEndProps {
  /** Null while there are pages still to come. */
  endNote: string | null;
  error: Error | null;
  onRetry: () => unknown;
}

/** The foot of an endless list: loading, failed, or at its end. */
export function ListEnd({ endNote, error, onRetry }: ListEndProps): ReactElement {
  if (endNote === null && !error) {
    return (
      <View className="p-4">
        <Skeleton label="Loading more">
          <RowSkeleton />
        </Skeleton>
      </View>
    );
  }
  return (
    <View className="items-center gap-2 px-4 py-6">
      <AppText kind="small" tone="faded" className="text-center">
        {error ? messageOf(error) : endNote}
      </AppText>
      {error && <Button weight="outline" label="Try again" onPress={() => void onRetry()} />}
    </View>
  );
}
