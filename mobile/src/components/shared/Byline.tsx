import { personPath, shownName, type Author } from '@nature-guide/contract';
import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Badge, AppText, Touchable, useDeliberateTap } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { timeAgo } from '@/utils/wording';
import { Avatar } from './Avatar';

/** On every screen the badge follows the name, as its next word would. */
export function WithBadge({
  person,
  children,
}: {
  person: Pick<Author, 'role'>;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      {children}
      {person.role === 'naturalist' && <Badge glyph={BadgeCheck} label="Naturalist" tone="fern" />}
    </View>
  );
}

interface BylineProps {
  author: Author;
  time?: string;
  /** Follow the time, such as "Edited". */
  notes?: (string | false | null)[];
  /** Marks the post or comment, such as "Answered". */
  badges?: ReactNode;
  compact?: boolean;
  /** Where all of it leads but the avatar and the name. */
  link?: { label: string; onPress: () => void };
  /** It stands within another control, which screen readers and the keyboard take as one. */
  isNested?: boolean;
}

/**
 * What is said of the person stands by the name, and what is said of their post or comment under
 * it. The avatar and the name open the person's page. It fills the row that it is put in.
 */
export function Byline({
  author,
  time,
  notes = [],
  badges,
  compact,
  link,
  isNested,
}: BylineProps): ReactElement {
  const now = useNow();
  const details = [time && timeAgo(time, now), ...notes].filter(Boolean).join(' · ');
  const openPerson = (): void => router.navigate(personPath(author.id));
  const nameTap = useDeliberateTap(openPerson);
  const words = (
    <>
      <WithBadge person={author}>
        <AppText
          kind={compact ? 'smallLabel' : 'label'}
          numberOfLines={1}
          className="max-w-full"
          {...nameTap}
        >
          {shownName(author)}
        </AppText>
      </WithBadge>
      <View className="flex-row flex-wrap items-center gap-x-2">
        {details ? (
          <AppText kind="smallFigure" tone="faded" className="max-w-full">
            {details}
          </AppText>
        ) : null}
        {badges}
      </View>
    </>
  );
  return (
    <View className={`flex-1 flex-row items-center ${compact ? 'gap-2' : 'gap-3'}`}>
      <Touchable
        aria-label={`Posts by ${shownName(author)}`}
        {...(isNested && { role: 'none', 'aria-hidden': true, tabIndex: -1 })}
        onPress={openPerson}
        className={`size-11 items-center justify-center rounded-full ${compact ? '-m-2.5' : '-m-0.5'}`}
      >
        <Avatar person={author} size={compact ? 24 : 40} />
      </Touchable>
      {link ? (
        <Touchable
          role="link"
          aria-label={link.label}
          onPress={link.onPress}
          className="min-h-11 flex-1 justify-center gap-px"
        >
          {words}
        </Touchable>
      ) : (
        <View className="flex-1 gap-px">{words}</View>
      )}
    </View>
  );
}
