import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { EmptyState, type EmptyStateProps } from '@/components/ui';
import { useIsPostBlocked } from '@/hooks/useBlocks';
import { PostSkeleton } from './PostSkeleton';

const REMOVED: EmptyStateProps = {
  glyph: Footprints,
  title: 'This post is no longer here',
  message: 'It may have been taken down, or the link may be cut short.',
  action: { label: 'Go to the stream', onPress: () => router.dismissTo('/') },
};

const BLOCKED: EmptyStateProps = {
  glyph: Ban,
  title: 'This post is by someone you blocked',
  message: 'Unblock them to see it.',
  action: { label: 'Blocked people', onPress: () => router.navigate('/settings/blocked') },
};

export function MissingPost({ postId }: { postId: string }): ReactElement {
  const { data: isBlocked, isLoading } = useIsPostBlocked(postId);
  if (isLoading) return <PostSkeleton count={1} />;
  return <EmptyState tone="faded" {...(isBlocked ? BLOCKED : REMOVED)} />;
}
