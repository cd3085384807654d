import type { Author } from '@nature-guide/contract';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Badge, AppText } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { timeAgo } from '@/utils/wording';
import { Avatar } from './Avatar';

const SHORT_NAME_UNITS = 10;

export function NaturalistBadge(): ReactElement {
  return <Badge glyph={BadgeCheck} label="Naturalist" tone="fern" />;
}

interface BylineProps {
  author: Author;
  time?: string;
  /** When it was written, if that was well before `time`. */
  writtenAt?: string | null;
  /** Marks the post or comment, such as "Answered". */
  badges?: ReactNode;
  compact?: boolean;
}

/** Avatar, name, badges and time. It fills the row that it is put in. */
export function Byline({ author, time, writtenAt, badges, compact }: BylineProps): ReactElement {
  const isNaturalist = author.role === 'naturalist';
  // Badges that would wrap under the name go beside the time, so that there are only two lines.
  const hasRoomByName = !isNaturalist && author.displayName.length <= SHORT_NAME_UNITS;
  return (
    <View className={`flex-1 flex-row items-center ${compact ? 'gap-2' : 'gap-3'}`}>
      <Avatar person={author} size={compact ? 24 : 40} />
      <View className="flex-1 gap-px">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
          <AppText kind={compact ? 'smallLabel' : 'label'} numberOfLines={1} className="max-w-full">
            {author.displayName}
          </AppText>
          {isNaturalist && <NaturalistBadge />}
          {hasRoomByName && badges}
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2">
          {time ? <Age time={time} writtenAt={writtenAt} /> : null}
          {!hasRoomByName && badges}
        </View>
      </View>
    </View>
  );
}

function Age({ time, writtenAt }: { time: string; writtenAt?: string | null }): ReactElement {
  const now = useNow();
  return (
    <AppText kind="smallFigure" tone="faded" className="max-w-full">
      {timeAgo(time, now)}
      {writtenAt ? ` · written ${timeAgo(writtenAt, now)}` : ''}
    </AppText>
  );
}
