import type { ReactElement } from 'react';
import { SkeletonShape, Skeleton, Card, RowSkeleton } from '@/components/ui';

export function PostSkeleton({ count }: { count: number }): ReactElement {
  return (
    <Skeleton label="Loading posts">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} className="gap-3 p-3">
          <RowSkeleton />
          <SkeletonShape className="h-4 w-11/12 rounded-chip" />
          <SkeletonShape className="aspect-[3/2] rounded-chip" />
          <SkeletonShape className="h-5 w-1/3 rounded-chip" />
        </Card>
      ))}
    </Skeleton>
  );
}
