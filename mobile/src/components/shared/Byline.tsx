import { shownName, type Author } from '@nature-guide/contract';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Badge, AppText } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { timeAgo } from '@/utils/wording';
import { Avatar } from './Avatar';

export function NaturalistBadge(): ReactElement {
  return <Badge glyph={BadgeCheck} label="Naturalist" tone="fern" />;
}

interface BylineProps {
  author: Author;
  time?: string;
  /** Follow the time, such as "Edited". */
  notes?: (string | false | null)[];
  /** Marks the post or comment, such as "Answered". */
  badges?: ReactNode;
  compact?: boolean;
}

/**
 * What is said of the person stands by the name, and what is said of their post or comment under
 * it. It fills the row that it is put in.
 */
export function Byline({ author, time, notes = [], badges, compact }: BylineProps): ReactElement {
  const now = useNow();
  const details = [time && timeAgo(time, now), ...notes].filter(Boolean).join(' · ');
  return (
    <View className={`flex-1 flex-row items-center ${compact ? 'gap-2' : 'gap-3'}`}>
      <Avatar person={author} size={compact ? 24 : 40} />
      <View className="flex-1 gap-px">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <AppText
            kind={compact ? 'smallLabel' : 'label'}
            numberOfLines={1}
            className={author.role === 'naturalist' ? 'max-w-[59%]' : 'max-w-full'}
          >
            {shownName(author)}
          </AppText>
          {author.role === 'naturalist' && <NaturalistBadge />}
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2">
          {details ? (
            <AppText kind="smallFigure" tone="faded" className="max-w-full">
              {details}
            </AppText>
          ) : null}
          {badges}
        </View>
      </View>
    </View>
  );
}
