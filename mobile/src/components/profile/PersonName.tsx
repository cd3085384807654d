import { shownName, type Author } from '@nature-guide/contract';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';
import { WithBadge } from '@/components/shared/Byline';
import { AppText, Badge } from '@/components/ui';

/** The heading of someone's page, with their role. */
export function PersonName({ person }: { person: Author }): ReactElement {
  return (
    <WithBadge person={person}>
      <AppText
        role="heading"
        aria-level={2}
        kind="subheading"
        numberOfLines={2}
        className="max-w-full"
      >
        {shownName(person)}
      </AppText>
      {person.role === 'moderator' && <Badge glyph={Shield} label="Moderator" tone="river" />}
    </WithBadge>
  );
}
