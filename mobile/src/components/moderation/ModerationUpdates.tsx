import { postPath, type ModerationUpdate } from '@nature-guide/contract';
import { router, useIsFocused } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useEffect, useState, type ReactElement } from 'react';
import { Button, Card, Row } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useModerationUpdates } from '@/hooks/useModerationUpdates';
import { useNow } from '@/hooks/useNow';
import { excerpt, timeAgo } from '@/utils/wording';

const SHOWN_AT_FIRST = 3;

function headline({ targetType, change, hidden }: ModerationUpdate): string {
  if (change === 'restored') return `Your ${targetType} was restored`;
  return `Your ${targetType} was hidden ${hidden?.by === 'reports' ? 'for review' : 'by a moderator'}`;
}

/** Tells an author what of theirs was hidden or restored. Showing it marks it as read. */
export function ModerationUpdates(): ReactElement | null {
  const account = useAccount();
  const updates = useModerationUpdates();
  const now = useNow();
  const isFocused = useIsFocused();
  const [showsAll, setShowsAll] = useState(false);
  useEffect(() => {
    if (!isFocused || !updates.some(({ unread }) => unread)) return;
    // They stay unread, and the next visit tries again.
    account.api.markModerationUpdatesRead().catch(() => undefined);
  }, [account, isFocused, updates]);

  if (updates.length === 0) return null;
  const shown = showsAll ? updates : updates.slice(0, SHOWN_AT_FIRST);
  return (
    <Card className="mx-4 mb-3 py-1">
      {shown.map((update) => (
        <Row
          key={update.targetId}
          role="link"
          glyph={update.change === 'hidden' ? EyeOff : Check}
          tone={update.change === 'hidden' ? 'amber' : 'fern'}
          title={headline(update)}
          detail={`“${excerpt(update.text, 60)}” · ${timeAgo(update.createdAt, now)}`}
          onPress={() => router.navigate(postPath(update.postId))}
        />
      ))}
      {shown.length < updates.length && (
        <Button
          weight="text"
          label={`Show ${updates.length - shown.length} more`}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}
