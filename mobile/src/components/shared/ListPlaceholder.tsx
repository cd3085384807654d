import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  EmptyState,
  Skeleton,
  LoadFailure,
  RowSkeleton,
  type EmptyStateProps,
} from '@/components/ui';

export interface ListPlaceholderProps<Data = unknown> {
  /** Completes "Loading …" and "Could not load …". */
  subject: string;
  query: { data: Data | undefined; error: unknown; refetch: () => Promise<unknown> };
  empty: EmptyStateProps;
}

/** What a list shows while it has no rows: that it is loading, has failed, or is empty. */
export function ListPlaceholder({
  subject,
  query: { data, error, refetch },
  empty,
}: ListPlaceholderProps): ReactElement {
  if (data) return <EmptyState {...empty} />;
  if (error) return <LoadFailure subject={subject} error={error} onRetry={refetch} />;
  return (
    <View className="p-4">
      <Skeleton label={`Loading ${subject}`}>
        <RowSkeleton />
        <RowSkeleton />
        <RowSkeleton />
      </Skeleton>
    </View>
  );
}
