import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '@/components/ui';
import { serverUrl } from '@/lib/api/serverUrl';
import { setScreenState } from '@/runtime/screen';
import type { ViewablePhoto } from '@/store/screen';
import { photoLabel } from './photoLabel';
import { Picture } from './Picture';

const TALLEST = 4 / 5;
const WIDEST = 2.2;

function shapeOf(photos: ViewablePhoto[]): number {
  const [first] = photos;
  if (photos.length > 1 || !first) return photos.length === 2 ? 2 : 3 / 2;
  return Math.min(WIDEST, Math.max(TALLEST, first.width / first.height));
}

/** Which photos stand in which column, for one to four of them. */
const COLUMNS = [
  [[0]],
  [[0], [1]],
  [[0], [1, 2]],
  [
    [0, 2],
    [1, 3],
  ],
];

/** Takes its full size before any photo loads. A tap opens the viewer. */
export function PhotoGrid({ photos }: { photos: ViewablePhoto[] }): ReactElement | null {
  const columns = COLUMNS[Math.min(photos.length, COLUMNS.length) - 1];
  if (!columns) return null;
  const hasLead = photos.length === 1 || photos.length === 3;
  return (
    <View
      className="flex-row gap-0.5 overflow-hidden rounded-chip"
      style={{ aspectRatio: shapeOf(photos) }}
    >
      {columns.map((indexes, column) => {
        const isLead = hasLead && column === 0;
        return (
          <View key={column} className={`gap-0.5 ${isLead ? 'flex-[3]' : 'flex-[2]'}`}>
            {indexes.map((index) => (
              <Tile key={index} photos={photos} index={index} large={isLead} />
            ))}
          </View>
        );
      })}
    </View>
  );
}

function Tile({
  photos,
  index,
  large,
}: {
  photos: ViewablePhoto[];
  index: number;
  large: boolean;
}): ReactElement {
  const photo = photos[index] as ViewablePhoto;
  const source = serverUrl((large ? photo.cardUrl : photo.thumbUrl) ?? photo.url);
  return (
    <Touchable
      aria-label={photoLabel(photos, index)}
      onPress={() => setScreenState({ viewing: { photos, startIndex: index } })}
      className="flex-1 bg-well"
    >
      <View className="flex-1" style={{ backgroundColor: photo.color }}>
        <Picture source={source} transition={200} style={{ flex: 1 }} />
      </View>
    </Touchable>
  );
}
