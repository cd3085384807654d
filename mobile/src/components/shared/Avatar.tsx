import type { Author } from '@nature-guide/contract';
import type { ReactElement } from 'react';
import { serverUrl } from '@/lib/api/serverUrl';
import { usePalette } from '@/theme';
import { CRITTER_PORTRAITS } from './critters';
import { Picture } from './Picture';

interface AvatarProps {
  person: Pick<Author, 'avatarKind' | 'avatarPresetId' | 'avatarUrl'>;
  size?: number;
  /** Left out where the person's name stands beside it. */
  label?: string;
}

export function Avatar({ person, size = 40, label = '' }: AvatarProps): ReactElement {
  const { well } = usePalette();
  const source =
    person.avatarKind === 'photo' && person.avatarUrl
      ? serverUrl(person.avatarUrl)
      : CRITTER_PORTRAITS[person.avatarPresetId ?? 'beaver'].picture;
  return (
    <Picture
      source={source}
      accessibilityLabel={label}
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: well }}
    />
  );
}
