import type { Author } from '@nature-guide/contract';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { serverUrl } from '@/lib/api/serverUrl';
import { usePalette } from '@/theme';
import { CRITTER_PORTRAITS } from './critters';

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
    <Image
      source={source}
      recyclingKey={String(source)}
      accessibilityLabel={label}
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: well }}
    />
  );
}
