import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PostScreen } from '@/components/stream/PostScreen';

export default function PostRoute(): ReactElement {
  const { id, write } = useLocalSearchParams<{ id: string; write?: string }>();
  return <PostScreen key={id} postId={id} startsWriting={Boolean(write)} />;
}
