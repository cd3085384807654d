import { layOutPhotos } from '@nature-guide/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '@/components/ui';
import { serverUrl } from '@/lib/api/serverUrl';
import { setScreenState } from '@/runtime/screen';
import type { ViewablePhoto, Viewing } from '@/store/screen';
import { photoLabel } from './photoLabel';
import { Picture } from './Picture';

/** Takes its full size before any photo loads. A tap opens the viewer. */
export function PhotoGrid({ photos, owner }: Omit<Viewing, 'startIndex'>): ReactElement | null {
  const layout = layOutPhotos(photos);
  if (!layout) return null;
  return (
    <View
      className="flex-row gap-0.5 overflow-hidden rounded-chip"
      style={{ aspectRatio: layout.aspectRatio }}
    >
      {layout.columns.map(({ isLead, tiles }, column) => (
        <View key={column} className={`gap-0.5 ${isLead ? 'flex-[3]' : 'flex-[2]'}`}>
          {tiles.map(({ index }) => (
            <Tile key={index} photos={photos} owner={owner} index={index} large={isLead} />
          ))}
        </View>
      ))}
    </View>
  );
}

function Tile({
  photos,
  owner,
  index,
  large,
}: Omit<Viewing, 'startIndex'> & {
  index: number;
  large: boolean;
}): ReactElement {
  const photo = photos[index] as ViewablePhoto;
  const source = serverUrl((large ? photo.cardUrl : photo.thumbUrl) ?? photo.url);
  return (
    <Touchable
      aria-label={photoLabel(photos, index)}
      onPress={() => setScreenState({ viewing: { photos, owner, startIndex: index } })}
      className="flex-1 bg-well"
    >
      <View className="flex-1" style={{ backgroundColor: photo.color }}>
        <Picture source={source} transition={200} style={{ flex: 1 }} />
      </View>
    </Touchable>
  );
}
