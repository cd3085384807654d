import type { ReactElement } from 'react';
import { Bone, Bones, Card, RowBones } from '@/components/ui';

export function PostBones({ count }: { count: number }): ReactElement {
  return (
    <Bones label="Loading posts">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} className="gap-3 p-3">
          <RowBones />
          <Bone className="h-4 w-11/12 rounded-chip" />
          <Bone className="aspect-[3/2] rounded-chip" />
          <Bone className="h-5 w-1/3 rounded-chip" />
        </Card>
      ))}
    </Bones>
  );
}
