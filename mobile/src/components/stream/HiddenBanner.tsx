import type { Post } from '@nature-guide/contract';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui';
import { REASON_WORDS } from '@/utils/reportReasons';

const CAUSES = {
  reports: 'Hidden until a moderator reviews it',
  moderator: 'Hidden by a moderator',
  suspension: 'Hidden while your account is suspended',
};

/** Tells an author that their post or comment is hidden, and why. */
export function HiddenBanner({ hidden }: Pick<Post, 'hidden'>): ReactElement | null {
  if (!hidden) return null;
  const reasons = hidden.reasons
    .map((reason) => REASON_WORDS[reason].title.toLowerCase())
    .join(', ');
  const cause = CAUSES[hidden.by];
  const why = reasons ? ` Reported as: ${reasons}.` : '';
  return <Banner glyph={EyeOff} tone="berry" message={`${cause}.${why} Only you can see it.`} />;
}
