import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { ModerationUpdates } from '@/components/moderation/ModerationUpdates';
import { PagedList } from '@/components/shared/PagedList';
import { Button, EmptyState, Screen, type EmptyStateProps } from '@/components/ui';
import { useReplies, useUnreadCount } from '@/hooks/useReplies';
import { withAccount } from '@/runtime/signInGate';
import { useSession } from '@/store/session';
import { ReplyGroup } from './ReplyGroup';

const NO_REPLIES: EmptyStateProps = {
  glyph: Bell,
  title: 'No replies yet',
  message: 'Answers and comments on your posts will gather here.',
  action: { label: 'Ask a question', onPress: () => router.navigate('/compose') },
};

function ReplyList(): ReactElement {
  return (
    <PagedList
      subject="replies"
      query={useReplies()}
      keyOf={({ post }) => post.id}
      renderItem={(group) => <ReplyGroup {...group} />}
      empty={NO_REPLIES}
      header={<ModerationUpdates />}
      endNote="No earlier replies."
    />
  );
}

function markAllRead(): void {
  withAccount('replies', async ({ api, unreadReplies }) =>
    unreadReplies.set((await api.markRepliesRead()).unreadCount),
  );
}

export function RepliesScreen(): ReactElement {
  const isSignedIn = useSession(({ token }) => token !== null);
  const hasUnread = useUnreadCount() > 0;
  return (
    <Screen
      title="Replies"
      actions={hasUnread && <Button weight="text" label="Mark all read" onPress={markAllRead} />}
    >
      {isSignedIn ? (
        <ReplyList />
      ) : (
        <EmptyState
          glyph={Bell}
          title="Your replies gather here"
          message="Sign in to see answers and comments on your posts."
          action={{ label: 'Sign in', onPress: () => withAccount('replies', () => undefined) }}
        />
      )}
    </Screen>
  );
}
