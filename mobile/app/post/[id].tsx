import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PostScreen } from '@/components/stream/PostScreen';

export default function PostRoute(): ReactElement {
  const { id, write, comment } = useLocalSearchParams<{
    id: string;
    write?: string;
    comment?: string;
  }>();
  const opensAs = write === 'answer' || write === 'comment' ? write : undefined;
  const target = /^\d{1,15}$/.test(comment ?? '') ? Number(comment) : undefined;
  return <PostScreen key={`${id} ${target}`} postId={id} opensAs={opensAs} target={target} />;
}
